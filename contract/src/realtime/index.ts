export * from './live';
export * from './push';
export * from './socket';
