export * from './frames';
export * from './socketServer';
