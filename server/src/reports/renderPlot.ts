import {
  buildRouteLine,
  formatLatitude,
  formatLongitude,
  splitTrack,
  unwrapLongitudes,
  wrap180,
  type Coordinates,
  type Position,
} from '@headland/contract';
import { markup } from '../exports';
import type { Incident } from './incident';
import { fitProjection, PLOT_HEIGHT, PLOT_WIDTH, type Projection } from './plotProjection';

const TIME_MARK_FRACTIONS = [0, 1, 0.5, 0.25, 0.75];
const LABEL_WIDTH = 90;
const LABEL_HEIGHT = 16;

interface Mark extends Coordinates {
  name: string;
}

const LEGEND = markup`<figcaption>
  <span><svg width="28" height="8"><path class="track" d="M2 4H26"/></svg>Track, times in UTC</span>
  <span><svg width="28" height="8"><path class="suspect" d="M2 4H26"/></svg>Suspect positions</span>
  <span><svg width="28" height="8"><path class="route" d="M2 4H26"/></svg>Route in force</span>
  <span><svg width="16" height="16"><circle class="alert-mark" cx="8" cy="8" r="6"/></svg>Alert</span>
</figcaption>`;

/** Shifts a line by whole turns, so that its part nearest the plot lies within it. */
const alignLine = (points: Coordinates[], { centreLon }: Projection): Coordinates[] => {
  const line = unwrapLongitudes(points);
  const offsets = line.map(({ lon }) => lon - centreLon);
  const [nearestOffset = 0] = offsets.sort(
    (left, right) => Math.abs(wrap180(left)) - Math.abs(wrap180(right)),
  );
  const shift = wrap180(nearestOffset) - nearestOffset;
  return line.map(({ lat, lon }) => ({ lat, lon: lon + shift }));
};

const renderLine = (className: string, points: Coordinates[], projection: Projection) => {
  const vertices = alignLine(points, projection).map(
    ({ lat, lon }) => `${projection.toX(lon)} ${projection.toY(lat)}`,
  );
  // The closing `h0` draws a lone fix as a dot.
  return markup`<path class="${className}" d="M${vertices.join('L')}h0"/>`;
};

const projectPoint = ({ lat, lon }: Coordinates, { centreLon, toX, toY }: Projection) => ({
  x: toX(centreLon + wrap180(lon - centreLon)),
  y: toY(lat),
});

/** Draws the marks that are in view, without those whose label would overlap an earlier one. */
const renderMarks = (
  className: string,
  marks: Mark[],
  labelOffset: number,
  projection: Projection,
) => {
  const drawn: { x: number; y: number; name: string }[] = [];
  for (const mark of marks) {
    const { x, y } = projectPoint(mark, projection);
    const isInView = x > 0 && x < PLOT_WIDTH && y > 0 && y < PLOT_HEIGHT;
    const overlaps = drawn.some(
      other => Math.abs(other.x - x) < LABEL_WIDTH && Math.abs(other.y - y) < LABEL_HEIGHT,
    );
    if (isInView && !overlaps) {
      drawn.push({ x, y, name: mark.name });
    }
  }
  return drawn.map(
    ({ x, y, name }) => markup`<circle class="${className}" cx="${x}" cy="${y}" r="4"/>
      <text x="${x}" y="${y}" dy="${labelOffset}" text-anchor="middle">${name}</text>`,
  );
};

const listTimeMarks = (track: Position[]): Mark[] =>
  TIME_MARK_FRACTIONS.flatMap(fraction => {
    const fix = track[Math.round(fraction * (track.length - 1))];
    // "Fri, 08 Jan 2027 03:00:00 GMT" becomes "08 Jan 03:00".
    return fix
      ? { ...fix, name: `${new Date(fix.at).toUTCString().slice(5, 11)} ${fix.at.slice(11, 16)}` }
      : [];
  });

const renderGrid = ({ meridians, parallels, toX, toY }: Projection) => {
  const dropDecimals = (angle: string) => angle.replace('.000', '');
  return [
    meridians.map(
      lon => markup`<path class="grid" d="M${toX(lon)} 0V${PLOT_HEIGHT}"/>
        <text x="${toX(lon)}" y="${PLOT_HEIGHT - 8}" dx="4">${dropDecimals(formatLongitude(wrap180(lon)))}</text>`,
    ),
    parallels.map(
      lat => markup`<path class="grid" d="M0 ${toY(lat)}H${PLOT_WIDTH}"/>
        <text x="8" y="${toY(lat)}" dy="-4">${dropDecimals(formatLatitude(lat))}</text>`,
    ),
  ];
};

export const renderPlot = ({ alert: { lat, lon }, track, route }: Incident) => {
  const alertPoints = lat === null || lon === null ? [] : [{ lat, lon }];
  const ownPoints = [...track, ...alertPoints];
  const routeLine = route ? buildRouteLine(route) : [];
  // The plot frames the incident. It frames the route as well only when there is no track.
  const framedPoints = track.length > 1 ? ownPoints : [...routeLine, ...ownPoints];
  if (framedPoints.length === 0) {
    return markup`<p class="muted">No positions were received in this period.</p>`;
  }
  const projection = fitProjection(unwrapLongitudes(framedPoints));
  const trackLines = splitTrack(track).map(segment =>
    renderLine(segment[0]?.suspect ? 'suspect' : 'track', segment, projection),
  );
  const alertMarks = alertPoints
    .map(point => projectPoint(point, projection))
    .map(({ x, y }) => markup`<circle class="alert-mark" cx="${x}" cy="${y}" r="9"/>`);
  return markup`<figure>
    <svg class="plot" viewBox="0 0 ${PLOT_WIDTH} ${PLOT_HEIGHT}" role="img" aria-label="Plot of the track and the route">
      ${renderGrid(projection)}
      ${route && renderLine('route', routeLine, projection)}
      ${trackLines}
      ${renderMarks('waypoint', route?.waypoints ?? [], -14, projection)}
      ${renderMarks('time-mark', listTimeMarks(track), 22, projection)}
      ${alertMarks}
    </svg>
    ${LEGEND}
  </figure>`;
};
