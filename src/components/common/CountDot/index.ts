export * from './CountDot';
