export * from './ShipListScreen';
