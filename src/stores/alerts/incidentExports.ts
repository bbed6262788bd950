import { computeIncidentWindow, truncateText, type Alert } from '@headland/contract';
import type { SystemSheets } from '../../services';
import type { StoreContext } from '../storeContext';
import type { ClockStore } from '../sync/clockStore';

const TRACK_MEDIA_TYPES = { csv: 'text/csv', gpx: 'application/gpx+xml' } as const;
export type TrackFormat = keyof typeof TRACK_MEDIA_TYPES;

const UNSAFE_FILE_NAME_CHARACTERS = /[\s\\/:*?"<>|.#%]+/g;
const MAX_FILE_NAME_PREFIX_LENGTH = 40;

const buildFileName = ({ vesselName, raisedAt }: Alert, suffix: string): string => {
  const safeName = vesselName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-');
  const prefix = truncateText(safeName, MAX_FILE_NAME_PREFIX_LENGTH);
  return `${prefix}-${raisedAt.slice(0, 'YYYY-MM-DD'.length)}-${suffix}`;
};

/** Fetches the record of an incident, which is not cached, and hands files to the system. */
export const createIncidentExports = (
  { api }: StoreContext,
  clock: ClockStore,
  systemSheets: SystemSheets,
) => {
  const buildTrackRequest = (alert: Alert, format?: TrackFormat) => ({
    params: { vesselId: alert.vesselId },
    query: { ...computeIncidentWindow(alert, clock.getState().readNowMs()), format },
  });

  return {
    fetchTrack: async (alert: Alert) =>
      (await api.request('getTrack', buildTrackRequest(alert))).points,

    shareTrack: async (alert: Alert, format: TrackFormat) =>
      systemSheets.shareFile({
        fileName: buildFileName(alert, `track.${format}`),
        mediaType: TRACK_MEDIA_TYPES[format],
        content: await api.downloadText('getTrack', buildTrackRequest(alert, format)),
      }),

    printReport: async (alert: Alert) =>
      systemSheets.printHtml(
        buildFileName(alert, 'incident-report'),
        await api.downloadText('getIncidentReport', { params: { alertId: alert.id } }),
      ),
  };
};
