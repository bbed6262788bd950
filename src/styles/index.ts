export * from './colors';
export * from './layout';
export * from './shadows';
export * from './spacing';
export * from './typography';
