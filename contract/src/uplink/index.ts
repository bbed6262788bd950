export * from './frames';
export * from './records';
