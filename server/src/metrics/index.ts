export * from './metrics';
export * from './metricsServer';
