export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Size and rate limits of the public interfaces. Text lengths count Unicode code points. */
export const LIMITS = {
  nameLength: 200,
  emailLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 256,
  chatBodyLength: 500,
  noteLength: 1000,
  alertTextLength: 1000,
  alertCodeLength: 200,
  trackHours: 72,
  trackPoints: 5000,
  pageSize: 500,
  routeWaypoints: 2000,
  chartObjects: 5000,
  chartObjectVertices: 20_000,
  membershipChanges: 10_000,
  silenceLimitHours: 720,
  uplinkBatchRecords: 1000,
  uplinkBatchBytes: 4 * 1024 * 1024,
  uplinkBatchesPerSecond: 200,
} as const;

export const DEFAULT_PAGE_SIZE = 50;
export const DEFAULT_TRACK_HOURS = 24;
export const DEFAULT_SILENCE_LIMIT_HOURS = 6;
