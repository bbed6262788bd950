export * from './FleetMapScreen';
