export * from './IncidentTrackScreen';
