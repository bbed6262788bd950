export { buildApp } from './buildApp';
export type { RouteHandlers } from './routeHandlers';
