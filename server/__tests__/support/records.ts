import { randomUUID } from 'node:crypto';
import { formatTimestamp } from '@headland/contract';

let nowMs = Date.UTC(2030, 5, 1, 12);

/** The clock of every server in a test file. It moves only when a test advances it. */
export const clock = {
  now: () => nowMs,
  advance: durationMs => {
    nowMs += durationMs;
  },
};

export const getTime = (offsetMs = 0) => formatTimestamp(nowMs + offsetMs);
export const getDate = (offsetMs = 0) => getTime(offsetMs).slice(0, 10);

export const buildPosition = fields => ({
  kind: 'position',
  at: getTime(),
  lat: 35.5,
  lon: 139.8,
  sogKn: 12,
  cogDeg: 0,
  headingDeg: 0,
  ...fields,
});

/** Builds `count` fixes, `intervalMs` apart, of which the last lies `endOffsetMs` from now. */
export const buildTrack = (count, intervalMs, endOffsetMs = 0) =>
  Array.from({ length: count }, (_, index) =>
    buildPosition({ at: getTime(endOffsetMs - (count - 1 - index) * intervalMs) }),
  );

export const buildAlert = fields => ({
  kind: 'alert',
  id: randomUUID(),
  raisedAt: getTime(),
  type: 'emergency',
  code: 'FIRE',
  severity: 'alarm',
  text: 'Fire in the engine room',
  lat: 35.5,
  lon: 139.8,
  ...fields,
});

export const buildClear = fields => ({
  kind: 'alertCleared',
  id: randomUUID(),
  at: getTime(),
  type: 'emergency',
  code: 'FIRE',
  ...fields,
});

export const buildChat = fields => ({
  kind: 'chat',
  id: randomUUID(),
  sentAt: getTime(),
  body: 'Fire is out',
  ...fields,
});

export const buildWeather = fields => ({ kind: 'weather', at: getTime(), windKn: 20, ...fields });

export const buildAisTarget = fields => ({
  kind: 'aisTarget',
  at: getTime(),
  mmsi: '431000001',
  lat: 35.6,
  lon: 139.9,
  ...fields,
});

export const buildRoute = (name = 'Tokyo to Busan') => ({
  name,
  crossTrackLimitM: 500,
  waypoints: [
    { lat: 35.4, lon: 139.8, name: 'Pilot' },
    { lat: 36, lon: 140.5, name: 'Cape', leg: 'greatCircle', portLimitM: 200 },
  ],
});

export const buildVoyage = fields => ({
  kind: 'voyage',
  at: getTime(),
  destination: 'Busan',
  eta: null,
  route: buildRoute(),
  ...fields,
});
