import type { Position, PositionUpdate, Vessel, VesselUpdate } from '@headland/contract';

export type FleetUpdate = PositionUpdate | VesselUpdate;

export const extractPosition = (update: PositionUpdate): Position => {
  const { vesselId, lastReceivedAt, trustedPosition, ...position } = update;
  return position;
};

const selectNewer = <Sample extends { at: string }>(
  current: Sample | null,
  incoming: Sample | undefined,
): Sample | null => (incoming && (!current || incoming.at >= current.at) ? incoming : current);

/** Applies the parts of `update` that are at least as new as those of `vessel`. */
export const applyFleetUpdate = (vessel: Vessel, update: FleetUpdate): Vessel => {
  const lastReceivedAt =
    vessel.lastReceivedAt && vessel.lastReceivedAt > update.lastReceivedAt
      ? vessel.lastReceivedAt
      : update.lastReceivedAt;

  if ('changed' in update) {
    return {
      ...vessel,
      lastReceivedAt,
      voyage: selectNewer(vessel.voyage, update.voyage),
      weather: selectNewer(vessel.weather, update.weather),
    };
  }
  if (vessel.position && vessel.position.at > update.at) {
    return { ...vessel, lastReceivedAt };
  }
  return {
    ...vessel,
    lastReceivedAt,
    position: extractPosition(update),
    trustedPosition: update.trustedPosition ?? null,
  };
};
