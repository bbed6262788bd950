export { createReportHandlers } from './reportRoutes';
