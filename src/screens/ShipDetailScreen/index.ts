export * from './ShipDetailScreen';
