export * from './AlertInboxScreen';
