export { connectOperator, type Operator } from './admin';
export type { ServerConfig } from './config';
export type { Clock } from './core';
export { migrate } from './db';
export { startServer, type RunningServer } from './startServer';
