export * from './backend';
export * from './shipClient';
export * from './shoreClient';
