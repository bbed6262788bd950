/**
 * Wraps `task` so that its runs never overlap. All calls made during a run share one further run,
 * so each returned promise belongs to a run that started after the call.
 */
export const createCoalescedTask = (task: () => Promise<void>): (() => Promise<void>) => {
  let currentRun: Promise<void> | null = null;
  let nextRun: Promise<void> | null = null;

  const startRun = (): Promise<void> => {
    nextRun = null;
    currentRun = task().finally(() => {
      currentRun = null;
    });
    return currentRun;
  };

  return () => {
    if (!nextRun && currentRun) {
      nextRun = currentRun.then(startRun, startRun);
    }
    return nextRun ?? startRun();
  };
};
