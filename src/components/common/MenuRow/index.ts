export * from './MenuRow';
