/** Lists the times `intervalMs` apart that follow `afterMs` and end at `untilMs`, oldest first. */
export const listSampleTimes = (afterMs: number, untilMs: number, intervalMs: number): number[] => {
  const sampleCount = Math.max(0, Math.ceil((untilMs - afterMs) / intervalMs));
  return Array.from(
    { length: sampleCount },
    (_, index) => untilMs - (sampleCount - 1 - index) * intervalMs,
  );
};
