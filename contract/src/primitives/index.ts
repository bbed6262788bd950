export * from './coordinates';
export * from './identifiers';
export * from './measurements';
export * from './text';
export * from './time';
