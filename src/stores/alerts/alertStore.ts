import {
  DEFAULT_PAGE_SIZE,
  LIMITS,
  SECOND_MS,
  type Alert,
  type AlertStatus,
  type RouteResponse,
} from '@headland/contract';
import { createStore } from 'zustand';
import { computeAlertFlags, type AlertFlags } from '../../utils/alertFlags';
import { compareAlerts, matchesAlertFilter, type AlertFilter } from '../../utils/alertList';
import { createThrottle } from '../../utils/throttle';
import { getErrorCode } from '../errorMessage';
import type { StoreContext } from '../storeContext';
import { AlertSnapshotSchema, createAlertSnapshot, type AlertData } from './alertSnapshot';

const ALERTS_ENTRY = 'alerts';

/** Where the loaded part of a list ends. */
export interface PageBoundary {
  cursor: string;
  lastAlert: Alert;
}

interface PageRequest {
  after?: PageBoundary | null;
  limit?: number;
}

export interface AlertState extends AlertData {
  flagsByVessel: ReadonlyMap<string, AlertFlags>;
  hydrate: () => Promise<void>;
  /** Loads the newest alerts, and every uncleared alert that flags a vessel. */
  load: () => Promise<void>;
  /** Loads one page. Resolves to its boundary, or to null if it was the last. */
  loadPage: (filter: AlertFilter, request?: PageRequest) => Promise<PageBoundary | null>;
  loadAlert: (alertId: string) => Promise<void>;
  applyAlert: (alert: Alert, isNew: boolean) => void;
  applyDetail: (detail: RouteResponse<'getAlert'>) => void;
  retainVessels: (vesselIds: ReadonlySet<string>) => void;
}

export const createAlertStore = ({ api, cache, signal }: StoreContext) =>
  createStore<AlertState>()((set, get) => {
    /** Increases with each status change and request, to recognise counts that are out of date. */
    let countsVersion = 0;
    let appliedCountsVersion = 0;

    const saveThrottle = createThrottle(
      () => cache.write(ALERTS_ENTRY, createAlertSnapshot(get())),
      SECOND_MS / 4,
    );
    // A failed request marks the app offline, and the reload that follows corrects the counts.
    const countsThrottle = createThrottle(
      () => void loadPage({}, { limit: 1 }).catch(() => undefined),
      SECOND_MS,
    );
    signal.addEventListener('abort', () => {
      saveThrottle.cancel();
      countsThrottle.cancel();
    });

    const updateAlerts = (incoming: readonly Alert[], removed: readonly Alert[] = []) => {
      const alertsById = new Map(get().alertsById);
      const timelines = new Map(get().timelines);
      for (const alert of incoming) {
        if (alert.revision > (alertsById.get(alert.id)?.revision ?? -1)) {
          alertsById.set(alert.id, alert);
        }
      }
      for (const { id } of removed) {
        alertsById.delete(id);
        timelines.delete(id);
      }
      set({ alertsById, timelines, flagsByVessel: computeAlertFlags(alertsById.values()) });
      saveThrottle.trigger();
    };

    /** Adjusts the counts at once, then asks the server for the exact ones. */
    const countStatusChange = (from: AlertStatus | null, to: AlertStatus) => {
      const { counts } = get();
      const getChange = (status: AlertStatus) => Number(to === status) - Number(from === status);
      appliedCountsVersion = ++countsVersion;
      set({
        counts: counts && {
          open: Math.max(0, counts.open + getChange('open')),
          acknowledged: Math.max(0, counts.acknowledged + getChange('acknowledged')),
        },
      });
      countsThrottle.trigger();
    };

    const loadPage: AlertState['loadPage'] = async (filter, request = {}) => {
      const { after, limit = DEFAULT_PAGE_SIZE } = request;
      const alertsAtStart = get().alertsById;
      const version = ++countsVersion;
      const page = await api.request('listAlerts', {
        query: { ...filter, cursor: after?.cursor, limit },
      });
      if (version > appliedCountsVersion) {
        appliedCountsVersion = version;
        set({ counts: { open: page.openCount, acknowledged: page.acknowledgedCount } });
      }

      // A local alert that belongs on this page, but is not on it, changed while disconnected.
      const lastAlert = page.alerts.at(-1);
      const boundary = page.next && lastAlert ? { cursor: page.next, lastAlert } : null;
      const pageIds = new Set(page.alerts.map(alert => alert.id));
      const outdated = [...alertsAtStart.values()].filter(
        alert =>
          !pageIds.has(alert.id) &&
          alert === get().alertsById.get(alert.id) &&
          matchesAlertFilter(alert, filter) &&
          (!after || compareAlerts(alert, after.lastAlert) > 0) &&
          (!boundary || compareAlerts(alert, boundary.lastAlert) < 0),
      );
      // An alert that the user has opened may be on screen, so it is refreshed and not removed.
      const isOpened = (alert: Alert) => get().timelines.has(alert.id);
      updateAlerts(
        page.alerts,
        outdated.filter(alert => !isOpened(alert)),
      );
      await Promise.all(outdated.filter(isOpened).map(refreshAlert));
      return boundary;
    };

    const refreshAlert = async (alert: Alert) => {
      try {
        await get().loadAlert(alert.id);
      } catch (error) {
        if (getErrorCode(error) !== 'notFound') {
          throw error;
        }
        updateAlerts([], [alert]);
      }
    };

    const loadAllPages = async (filter: AlertFilter) => {
      let after: PageBoundary | null = null;
      do {
        after = await loadPage(filter, { after, limit: LIMITS.pageSize });
      } while (after);
    };

    return {
      alertsById: new Map(),
      timelines: new Map(),
      flagsByVessel: new Map(),
      counts: null,
      loadPage,

      hydrate: async () => {
        const snapshot = await cache.read(ALERTS_ENTRY, AlertSnapshotSchema);
        if (snapshot) {
          set({ counts: snapshot.counts, timelines: new Map(snapshot.timelines) });
          updateAlerts(snapshot.alerts);
        }
      },

      load: async () => {
        await Promise.all([
          loadAllPages({ type: 'emergency', status: 'active' }),
          loadAllPages({ type: 'crossTrack', status: 'active' }),
          loadPage({}),
        ]);
      },

      loadAlert: async alertId =>
        get().applyDetail(await api.request('getAlert', { params: { alertId } })),

      applyAlert: (alert, isNew) => {
        const previous = get().alertsById.get(alert.id);
        if (previous && previous.revision >= alert.revision) {
          return;
        }
        updateAlerts([alert]);
        if (previous?.status !== alert.status) {
          // Of an alert that was never loaded, the previous status is unknown.
          countStatusChange(previous?.status ?? (isNew ? null : alert.status), alert.status);
        }
      },

      applyDetail: ({ alert, timeline }) => {
        // A timeline only grows, so the longer of two copies is the newer.
        if (timeline.length >= (get().timelines.get(alert.id)?.length ?? 0)) {
          set({ timelines: new Map(get().timelines).set(alert.id, timeline) });
        }
        get().applyAlert(alert, false);
        saveThrottle.trigger();
      },

      retainVessels: vesselIds =>
        updateAlerts(
          [],
          [...get().alertsById.values()].filter(alert => !vesselIds.has(alert.vesselId)),
        ),
    };
  });

export type AlertStore = ReturnType<typeof createAlertStore>;
