export { startScheduler } from './scheduler';
export { createScheduledTasks } from './tasks';
