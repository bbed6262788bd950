export * from './MapCreditsScreen';
