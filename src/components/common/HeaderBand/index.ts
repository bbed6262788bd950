export * from './HeaderBand';
