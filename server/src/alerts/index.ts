export { getAlert, isAlertInFleet } from './alertQueries';
export { createAlertHandlers } from './alertRoutes';
export { sendReminders } from './reminders';
export { clearSilentAlerts, raiseSilentAlerts } from './silence';
export { recordHeartbeat } from './silenceQueries';
export { listTimeline } from './timelineQueries';
export { applyAlertClear, applyAlertRecord } from './unitAlerts';
