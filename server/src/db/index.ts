export * from './connection';
export * from './errors';
export * from './expressions';
export * from './migrate';
export type * from './tables';
