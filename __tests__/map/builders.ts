import { formatTimestamp, MINUTE_MS } from '@headland/contract';
import { MARKER_PRIORITY } from '../../src/map';

export const NOW_MS = Date.parse('2027-01-08T12:00:00Z');

export const formatMinutesAgo = minutes => formatTimestamp(NOW_MS - minutes * MINUTE_MS);

export const buildFix = (overrides = {}) => ({
  at: formatMinutesAgo(0),
  lat: 35.5,
  lon: 139.8,
  sogKn: 12.3,
  cogDeg: 80,
  headingDeg: 85,
  suspect: false,
  ...overrides,
});

export const buildVessel = (overrides = {}) => ({
  id: 'aurora',
  name: 'Aurora',
  lastReceivedAt: formatMinutesAgo(0),
  position: buildFix(),
  trustedPosition: null,
  ...overrides,
});

export const buildRoute = (waypoints, crossTrackLimitM = null) => ({
  name: 'Route',
  crossTrackLimitM,
  waypoints: waypoints.map(waypoint => ({ name: '', ...waypoint })),
});

export const PACIFIC_ROUTE = buildRoute(
  [
    { lat: 35, lon: 141, name: 'Inubosaki' },
    { lat: 37.7, lon: -123, name: 'Farallon', leg: 'greatCircle' },
  ],
  5000,
);

export const buildMarker = (id, lat, lon, overrides = {}) => ({
  id,
  lat,
  lon,
  icon: 'vesselFresh',
  priority: MARKER_PRIORITY.vessel,
  crowding: 'cluster',
  label: id,
  accessibilityLabel: id,
  isPressable: true,
  ...overrides,
});

/** Builds `count` markers in a square that starts at 0°N 0°E. */
export const buildMarkerGrid = (count, spacingDeg, overrides = {}) => {
  const columnCount = Math.ceil(Math.sqrt(count));
  return Array.from({ length: count }, (_, index) =>
    buildMarker(
      `Vessel ${index}`,
      Math.floor(index / columnCount) * spacingDeg,
      (index % columnCount) * spacingDeg,
      overrides,
    ),
  );
};

export const PHONE_FRAME = { width: 390, height: 780, insets: { top: 0, bottom: 0 } };

/** At the default zoom, one degree spans about 182 points. */
export const buildViewport = (center = { lat: 0, lon: 0 }, zoom = 8) => ({
  ...PHONE_FRAME,
  camera: { center, zoom },
});
