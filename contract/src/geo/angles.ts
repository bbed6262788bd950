/** Mean radius of the spherical Earth model. */
export const EARTH_RADIUS_M = 6_371_000;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Wraps an angle to [0, 360). */
export const wrap360 = (degrees: number): number =>
  degrees >= 0 && degrees < 360 ? degrees : ((degrees % 360) + 360) % 360;

/** Wraps a longitude, or a difference of two angles, to [-180, 180]. */
export const wrap180 = (degrees: number): number =>
  Math.abs(degrees) <= 180 ? degrees : wrap360(degrees + 180) - 180;
