import { HOUR_MS } from '@headland/contract';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import type { DetailKind, VesselDetails } from '../stores/fleet/vesselDetails';
import { useLoad, type LoadState } from './useLoad';
import { useStores } from './useStores';

/** `data` is the last-loaded value, from the cache at first, and undefined while there is none. */
export interface Loadable<Data> extends LoadState {
  data: Data | undefined;
}

const useDetail = <Kind extends DetailKind>(
  vesselId: string,
  kind: Kind,
  loadDetail: (vesselId: string) => Promise<void>,
): Loadable<VesselDetails[Kind]> => {
  const { details } = useStores();
  const data = useStore(details, state => {
    const entry: Partial<VesselDetails> | undefined = state.entries.get(vesselId);
    return entry?.[kind];
  });
  const changeCount = useStore(details, state => state.entries.get(vesselId)?.changeCounts?.[kind]);
  const load = useCallback(() => loadDetail(vesselId), [loadDetail, vesselId]);
  return { data, ...useLoad(load, changeCount) };
};

export const useVoyage = (vesselId: string) =>
  useDetail(vesselId, 'voyage', useStores().details.getState().loadVoyage);

export const useAisTargets = (vesselId: string) =>
  useDetail(vesselId, 'aisTargets', useStores().details.getState().loadAisTargets);

export const useWeather = (vesselId: string) =>
  useDetail(vesselId, 'weather', useStores().details.getState().loadWeather);

/** Returns the last `hours` of the track, which live fixes extend by one point a minute. */
export const useTrack = (vesselId: string, hours: number) => {
  const { loadTrack } = useStores().details.getState();
  const loadRange = useCallback((id: string) => loadTrack(id, hours), [loadTrack, hours]);
  const { data: track, ...loadState } = useDetail(vesselId, 'track', loadRange);
  const points = useMemo(
    () => track?.points.filter(point => Date.parse(point.at) >= track.untilMs - hours * HOUR_MS),
    [track, hours],
  );
  return { data: points, ...loadState };
};
