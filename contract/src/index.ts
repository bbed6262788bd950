export * from './errors';
export * from './geo';
export * from './http';
export * from './limits';
export * from './models';
export * from './primitives';
export * from './realtime';
export * from './uplink';
