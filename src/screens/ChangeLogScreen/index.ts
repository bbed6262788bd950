export * from './ChangeLogScreen';
