export * from './AlertScreen';
