export * from './clients';
export * from './records';
export * from './testBed';
export * from './waitUntil';
