export * from './CountTiles';
