export const roundToTenth = (value: number): number => Math.round(value * 10) / 10;

/** Samples a sine wave of amplitude 1 and period `periodMs` at `atMs`. */
export const sampleSine = (atMs: number, periodMs: number): number =>
  Math.sin((2 * Math.PI * atMs) / periodMs);

/** Maps `seed` to a repeatable pseudo-random number in [0, 1). */
export const hashToFraction = (seed: number): number => Math.abs(Math.sin(seed) * 10_000) % 1;
