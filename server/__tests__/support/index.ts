export * from '../../../dev/waitUntil';
export * from './clients';
export * from './records';
export * from './testBed';
