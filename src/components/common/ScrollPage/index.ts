export * from './ScrollPage';
