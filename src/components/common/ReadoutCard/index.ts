export * from './ReadoutCard';
