import type { Position, Vessel } from '@headland/contract';
import { useDeferredValue, useMemo } from 'react';
import { useAisTargets, useTrack, useVoyage, type Loadable } from '../../../hooks/useVesselDetails';
import { selectCurrentTargets } from '../../../map';

/** The track has one fix a minute, so the latest fix is added to make it end at the vessel. */
const appendLatestFix = (track: Position[], latestFix: Position | null): Position[] => {
  const lastFix = track.at(-1);
  return lastFix && latestFix && latestFix.at > lastFix.at ? [...track, latestFix] : track;
};

/** Moves the work on a large reply out of the task that parsed it, into an interruptible render. */
const useDeferredLoad = <Data>(load: Loadable<Data>): Loadable<Data> => ({
  ...load,
  data: useDeferredValue(load.data),
  isLoaded: useDeferredValue(load.isLoaded),
});

/** Loads everything that a vessel's map can show. */
export const useTrackData = ({ id, position }: Vessel, hours: number) => {
  const trackLoad = useDeferredLoad(useTrack(id, hours));
  const aisLoad = useDeferredLoad(useAisTargets(id));
  const voyageLoad = useDeferredLoad(useVoyage(id));

  const track = useMemo(
    () => appendLatestFix(trackLoad.data ?? [], position),
    [trackLoad.data, position],
  );
  const targets = useMemo(
    () => (aisLoad.data && position ? selectCurrentTargets(aisLoad.data.targets, position) : []),
    [aisLoad.data, position],
  );

  return {
    track,
    targets,
    route: voyageLoad.data?.route ?? null,
    chartObjects: voyageLoad.data?.chartObjects,
    loads: [
      { ...trackLoad, subject: 'the track' },
      { ...aisLoad, subject: 'AIS targets' },
      { ...voyageLoad, subject: 'the voyage' },
    ],
  };
};

export type TrackData = ReturnType<typeof useTrackData>;
