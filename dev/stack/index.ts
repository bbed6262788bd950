export * from './backend';
export * from './phone';
export * from './shipClient';
export * from './shoreClient';
