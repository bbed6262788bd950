import type { Position, Vessel } from '@headland/contract';
import { useMemo } from 'react';
import { useAisTargets, useTrack, useVoyage } from '../../../hooks/useVesselDetails';
import { selectCurrentTargets } from '../../../map';

/** The track has one fix a minute, so the latest fix is added to make it end at the vessel. */
const appendLatestFix = (track: Position[], latestFix: Position | null): Position[] => {
  const lastFix = track.at(-1);
  return lastFix && latestFix && latestFix.at > lastFix.at ? [...track, latestFix] : track;
};

/** Loads everything that a vessel's map can show. */
export const useTrackData = ({ id, position }: Vessel, hours: number) => {
  const trackLoad = useTrack(id, hours);
  const aisLoad = useAisTargets(id);
  const voyageLoad = useVoyage(id);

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
