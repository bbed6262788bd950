export * from './exportedFile';
export * from './markup';
export * from './trackExport';
