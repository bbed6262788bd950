export interface Throttle {
  /** Runs the callback now or, within the interval after a run, once at the interval's end. */
  trigger(): void;
  cancel(): void;
}

export const createThrottle = (callback: () => void, intervalMs: number): Throttle => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPending = false;

  const cancel = () => {
    clearTimeout(timer);
    timer = undefined;
    isPending = false;
  };

  const run = () => {
    isPending = false;
    timer = setTimeout(() => (isPending ? run() : cancel()), intervalMs);
    callback();
  };

  return {
    cancel,
    trigger: () => {
      if (timer === undefined) {
        run();
      } else {
        isPending = true;
      }
    },
  };
};
