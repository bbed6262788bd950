export * from './MenuGroup';
