/** Rounding drops digits that are noise, and that would cost satellite bytes. */
export const roundDecimals = (value: number, decimalCount: number): number =>
  Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;

export const roundSpeed = (speedKn: number | null): number | null =>
  speedKn === null ? null : roundDecimals(speedKn, 2);

export const roundDirection = (degrees: number | null): number | null =>
  degrees === null ? null : roundDecimals(degrees, 2) % 360;
