import { colors, radii, typography } from '../styles';

export const MAX_ZOOM = 17;

/** The bottom left corner that the base map's attribution takes. */
export const ATTRIBUTION_SIZE = { width: 90, height: 32 } as const;

export const BASE_MAP_COLORS = { water: '#A9CFEA', land: '#E8E5D8', border: '#C4BFAC' } as const;

interface Stroke {
  color: string;
  width: number;
  zIndex: number;
}

/**
 * The strokes of each kind of line, from the bottom up. None is dashed: Google Maps on iOS measures
 * dashes in metres, which makes millions of spans on an ocean leg.
 */
export const LINE_STROKES = {
  chartLine: [{ color: colors.warningDark, width: 2, zIndex: 1 }],
  route: [
    { color: colors.secondary, width: 5, zIndex: 2 },
    { color: colors.inverse, width: 2, zIndex: 3 },
  ],
  track: [{ color: colors.primaryDark, width: 3.5, zIndex: 4 }],
  suspectTrack: [{ color: colors.suspect, width: 1.5, zIndex: 4 }],
} as const satisfies Record<string, Stroke[]>;
export type LineKind = keyof typeof LINE_STROKES;

export const AREA_STYLES = {
  corridor: { fillColor: 'rgba(255, 255, 255, 0.3)', strokeColor: 'rgba(0, 124, 145, 0.7)' },
  chartArea: { fillColor: 'rgba(255, 204, 128, 0.55)', strokeColor: colors.warningDark },
} as const;
export type AreaKind = keyof typeof AREA_STYLES;
export const AREA_STROKE_WIDTH = 1;

export const LABEL_STYLE = {
  ...typography.captionStrong,
  color: colors.ink,
  backgroundColor: 'rgba(255, 255, 255, 0.88)',
  borderRadius: radii.sm,
  paddingHorizontal: 5,
  paddingVertical: 1,
} as const;

export const MARKER_PRIORITY = {
  chart: 1,
  waypoint: 2,
  routeEndpoint: 3,
  fix: 3,
  aisTarget: 4,
  cluster: 5,
  vessel: 6,
  selected: 7,
  ownVessel: 8,
  emergency: 9,
} as const;
