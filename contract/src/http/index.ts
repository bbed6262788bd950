export type { RouteDefinition } from './defineRoute';
export * from './routeTable';
