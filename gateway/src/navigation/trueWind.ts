import { toDegrees, toRadians, wrap360 } from '@headland/contract';
import type { Motion, WindReading } from '../sentences';

/** The speed and true direction of a wind or a current. */
export interface Flow {
  speedKn: number | null;
  directionDeg: number | null;
}

export const UNKNOWN_FLOW: Flow = { speedKn: null, directionDeg: null };

const CALM_SPEED_KN = 0.05;

export const convertBowAngle = (
  angleDeg: number | null,
  headingDeg: number | null,
): number | null =>
  angleDeg === null || headingDeg === null ? null : wrap360(angleDeg + headingDeg);

/** Subtracts the headwind of the ship's own motion, in the frame of the bow. */
const removeShipMotion = (
  { angleDeg, speedKn }: WindReading,
  headingDeg: number | null,
  { sogKn, cogDeg }: Motion,
): Flow => {
  if (angleDeg === null || speedKn === null || sogKn === null) {
    return UNKNOWN_FLOW;
  }
  const driftAngle = headingDeg === null || cogDeg === null ? 0 : toRadians(cogDeg - headingDeg);
  const aheadKn = speedKn * Math.cos(toRadians(angleDeg)) - sogKn * Math.cos(driftAngle);
  const abeamKn = speedKn * Math.sin(toRadians(angleDeg)) - sogKn * Math.sin(driftAngle);
  const trueSpeedKn = Math.hypot(aheadKn, abeamKn);
  const trueAngleDeg = trueSpeedKn < CALM_SPEED_KN ? null : toDegrees(Math.atan2(abeamKn, aheadKn));
  return { speedKn: trueSpeedKn, directionDeg: convertBowAngle(trueAngleDeg, headingDeg) };
};

/** Computes the true wind and the compass direction that it comes from. */
export const computeTrueWind = (
  reading: WindReading,
  headingDeg: number | null,
  motion: Motion | null,
): Flow => {
  const { reference, angleDeg, speedKn } = reading;
  switch (reference) {
    case 'compass':
      return { speedKn, directionDeg: angleDeg };
    case 'trueFromBow':
      return { speedKn, directionDeg: convertBowAngle(angleDeg, headingDeg) };
    case 'apparentFromBow':
      return motion ? removeShipMotion(reading, headingDeg, motion) : UNKNOWN_FLOW;
  }
};
