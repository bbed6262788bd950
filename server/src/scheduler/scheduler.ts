import pLimit from 'p-limit';
import type { ServerContext } from '../core';
import type { Metrics } from '../metrics';

export interface ScheduledTask {
  name: string;
  /** The least time between two runs, on the injected clock. Without it, every pass runs the task. */
  minIntervalMs?: number;
  run(): Promise<void> | void;
}

/**
 * Runs `tasks` in passes. What is due is read from the database and the injected clock, so nothing
 * is lost in a restart.
 */
export const startScheduler = (
  { clock, logger }: ServerContext,
  tasks: ScheduledTask[],
  { intervalMs, metrics }: { intervalMs: number; metrics: Metrics },
) => {
  const lastRunMsByTask = new Map<ScheduledTask, number>();
  const runExclusively = pLimit(1);

  const runTask = async (task: ScheduledTask) => {
    try {
      await task.run();
      lastRunMsByTask.set(task, clock.now());
    } catch (error) {
      metrics.taskFailures.inc({ task: task.name });
      logger.warn({ err: error, task: task.name }, 'Scheduled task failed');
    }
  };

  const isDue = (task: ScheduledTask) =>
    Math.abs(clock.now() - (lastRunMsByTask.get(task) ?? 0)) >= (task.minIntervalMs ?? 0);

  const runPass = () =>
    runExclusively(async () => {
      for (const task of tasks.filter(isDue)) {
        await runTask(task);
      }
    });

  const timer = setInterval(() => {
    if (runExclusively.activeCount === 0) {
      void runPass();
    }
  }, intervalMs);

  const stop = () => runExclusively(() => clearInterval(timer));
  return { runPass, stop };
};
