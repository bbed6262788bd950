export * from './databases';
export * from './runQuery';
