export * from './TrackSegment';
