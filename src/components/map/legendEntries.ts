import { MINUTE_MS } from '@headland/contract';
import {
  AREA_STYLES,
  buildMarkerSvg,
  LINE_STROKES,
  type AreaKind,
  type LineKind,
  type MarkerIcon,
} from '../../map';
import { DELAYED_LIMIT_MS, FRESH_LIMIT_MS } from '../../utils/freshness';

/** The SVG documents of the symbols, by what they mean. */
type LegendEntries = Record<string, string>;

const SYMBOL_SIZE = 48;
const FRESH_MINUTES = FRESH_LIMIT_MS / MINUTE_MS;
const DELAYED_MINUTES = DELAYED_LIMIT_MS / MINUTE_MS;

const drawMarker = (...icons: MarkerIcon[]): string => buildMarkerSvg(icons, SYMBOL_SIZE);

const wrapInSvg = (markup: string): string =>
  `<svg viewBox="0 0 ${SYMBOL_SIZE} ${SYMBOL_SIZE}">${markup}</svg>`;

const drawLine = (kind: LineKind): string =>
  wrapInSvg(
    LINE_STROKES[kind]
      .map(
        ({ color, width }) => `<path d="M6 32 42 16" stroke="${color}" stroke-width="${width}"/>`,
      )
      .join(''),
  );

const drawArea = (kind: AreaKind): string => {
  const { fillColor, strokeColor } = AREA_STYLES[kind];
  return wrapInSvg(`<path d="M8 14H40V34H8Z" fill="${fillColor}" stroke="${strokeColor}"/>`);
};

export const LEGEND_GROUPS = {
  Vessels: {
    [`Fresh: data up to ${FRESH_MINUTES} minutes old`]: drawMarker('vesselFresh'),
    [`Delayed: up to ${DELAYED_MINUTES} minutes old`]: drawMarker('vesselDelayed'),
    [`Stale: over ${DELAYED_MINUTES} minutes old`]: drawMarker('vesselStale'),
    'Heading and course unknown': drawMarker('discFresh'),
    'Open emergency': drawMarker('ringEmergency', 'vesselFresh'),
    'Emergency acknowledged, not cleared': drawMarker('ringAcknowledged', 'vesselFresh'),
    'Position suspect': drawMarker('vesselFresh', 'badgeSuspect'),
    'Last trusted fix': drawMarker('trustedFix'),
    'Several vessels: tap to zoom in': drawMarker('cluster10'),
  },
  Route: {
    'Planned route': drawLine('route'),
    Waypoint: drawMarker('waypoint'),
  },
  Track: {
    'Track: tap for time and speed': drawLine('track'),
    'Single fix between gaps': drawMarker('trackFix'),
    'Start of suspect fixes': drawMarker('suspectFix'),
    'Suspect track': drawLine('suspectTrack'),
  },
  Surroundings: {
    'AIS target: pale when not heard recently': drawMarker('aisTarget'),
    'AIS target, course unknown': drawMarker('aisTargetNoCourse'),
    'Cross-track corridor': drawArea('corridor'),
    'Chart mark': drawMarker('chartMark'),
    'Chart line': drawLine('chartLine'),
    'Chart area': drawArea('chartArea'),
  },
  Alert: {
    'Where the alert was raised': drawMarker('alertPosition'),
  },
} satisfies Record<string, LegendEntries>;

export type LegendGroupName = keyof typeof LEGEND_GROUPS;
