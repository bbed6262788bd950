export { authenticateUnit } from './unitQueries';
export { createUplinkEndpoint } from './uplinkEndpoint';
export { createUplinkHandlers } from './uplinkRoutes';
