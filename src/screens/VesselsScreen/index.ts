export * from './VesselsScreen';
