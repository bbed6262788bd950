export const DEFAULTS = {
  bridgeHost: '127.0.0.1',
  bridgePort: 4100,
  positionIntervalMs: 10_000,
  aisIntervalMs: 60_000,
  weatherIntervalMs: 300_000,
  /** Applies to a route file that states no cross-track limit. */
  crossTrackLimitM: 1852,
  /** 57 days at the default intervals with 30 AIS targets in range. */
  outboxMaxRecords: 3_000_000,
};
