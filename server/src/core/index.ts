export * from './apiError';
export * from './batchWorker';
export * from './clock';
export * from './collections';
export * from './context';
export * from './paging';
export * from './secrets';
export * from './tokenBucket';
