export * from './MoreRow';
