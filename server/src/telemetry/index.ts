export { writeTelemetry } from './writeTelemetry';
export type { TelemetryRecord } from './vesselWrite';
