// The marker script loads this file in Node, where the styles' index cannot be imported.
import { colors } from '../../styles/colors';
import { fonts } from '../../styles/typography';

/** An SVG drawing centred on the origin. `npm run assets:markers` renders each to PNG files. */
interface MarkerArt {
  /** The side of the square image, in points. It is also the marker's touch target. */
  size: number;
  /** The radius of the visible shape, which labels keep clear of. */
  radius: number;
  markup: string;
}

const { ink, inverse: white } = colors;

const HULL = 'M0-14C4.5-9.5 7-5 7 0V12H-7V0C-7-5-4.5-9.5 0-14Z';
const DISC = 'M-9 0a9 9 0 1 0 18 0a9 9 0 1 0-18 0Z';
const TRIANGLE = 'M0-9 5.5 7H-5.5Z';
const DIAMOND = 'M0-6 6 0 0 6-6 0Z';
const WHITE_STERN = `<path d="M-7 3H7V12H-7Z" fill="${white}" stroke="${ink}"/>`;
const WHITE_HALF_DISC = `<path d="M-9 0a9 9 0 0 0 18 0Z" fill="${white}" stroke="${ink}"/>`;
const CROSS = `<path d="M-3-3 3 3M3-3-3 3" stroke="${ink}" stroke-width="1.75" stroke-linecap="round"/>`;

const drawCircle = (radius: number, fill: string, stroke = 'none', strokeWidth = 0): string =>
  `<circle r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;

const drawText = (text: string, fontSize: number): string =>
  `<text y="${fontSize * 0.355}" text-anchor="middle" font-family="${fonts.bold}" font-size="${fontSize}" fill="${white}">${text}</text>`;

/** Draws a shape with a dark outline inside a white one, which reads on land and on water. */
const drawOutlined = (path: string, fill: string, detail = ''): string =>
  `<g stroke-linejoin="round">
    <path d="${path}" fill="none" stroke="${white}" stroke-width="4"/>
    <path d="${path}" fill="${fill}"/>${detail}
    <path d="${path}" fill="none" stroke="${ink}" stroke-width="1.5"/>
  </g>`;

const createTouchArt = (radius: number, markup: string): MarkerArt => ({
  size: 48,
  radius,
  markup,
});

const createSmallArt = (radius: number, markup: string): MarkerArt => ({
  size: 2 * radius + 4,
  radius,
  markup,
});

const createClusterArt = (text: string, radius: number): MarkerArt =>
  createTouchArt(radius, drawCircle(radius, colors.primaryDark, white, 2) + drawText(text, 12));

const QUESTION_DISC = drawCircle(7.5, colors.suspect, white, 1.5) + drawText('?', 11);

/** Freshness differs in fill as well as in colour: solid, half white, crossed. */
export const MARKER_ART = {
  vesselFresh: createTouchArt(14, drawOutlined(HULL, colors.fresh)),
  vesselDelayed: createTouchArt(14, drawOutlined(HULL, colors.delayed, WHITE_STERN)),
  vesselStale: createTouchArt(14, drawOutlined(HULL, colors.stale, CROSS)),
  discFresh: createTouchArt(11, drawOutlined(DISC, colors.fresh)),
  discDelayed: createTouchArt(11, drawOutlined(DISC, colors.delayed, WHITE_HALF_DISC)),
  discStale: createTouchArt(11, drawOutlined(DISC, colors.stale, CROSS)),

  ringEmergency: createTouchArt(
    21,
    drawCircle(19, 'rgba(211, 47, 47, 0.18)', white, 5.5) +
      drawCircle(19, 'none', colors.error, 3.5),
  ),
  ringAcknowledged: createTouchArt(
    21,
    drawCircle(19, 'none', white, 5.5) +
      `<g stroke-dasharray="9.5 5.42">${drawCircle(19, 'none', colors.warning, 3.5)}</g>`,
  ),
  ringSelected: createTouchArt(24, drawCircle(23, 'rgba(255, 255, 255, 0.5)', colors.primary, 2)),
  badgeSuspect: createTouchArt(18, `<g transform="translate(13 -13)">${QUESTION_DISC}</g>`),

  aisTarget: createTouchArt(9, drawOutlined(TRIANGLE, colors.secondaryLight)),
  aisTargetNoCourse: createTouchArt(8, drawOutlined(DIAMOND, colors.secondaryLight)),
  alertPosition: createTouchArt(
    16,
    drawCircle(20, 'rgba(211, 47, 47, 0.2)') +
      drawCircle(12, colors.error, white, 2) +
      drawText('!', 16),
  ),
  trustedFix: createTouchArt(10, drawCircle(8, white, ink, 2) + drawCircle(3, ink)),
  trackFix: createSmallArt(6, drawCircle(5, colors.primaryDark, white, 2)),
  suspectFix: createSmallArt(8, QUESTION_DISC),
  waypoint: createSmallArt(6, drawCircle(4.5, white, colors.secondary, 2.5)),
  chartMark: createSmallArt(
    7,
    `<path d="M-5-5H5V5H-5Z" fill="${colors.warningDark}" stroke="${white}" stroke-width="2"/>`,
  ),
  chartLabel: createSmallArt(3, drawCircle(2.5, colors.warningDark)),

  cluster2: createClusterArt('2', 12),
  cluster3: createClusterArt('3', 12),
  cluster4: createClusterArt('4', 12),
  cluster5: createClusterArt('5+', 13),
  cluster10: createClusterArt('10+', 15),
  cluster25: createClusterArt('25+', 16),
  cluster50: createClusterArt('50+', 17),
  cluster100: createClusterArt('100+', 19),
} satisfies Record<string, MarkerArt>;

export type MarkerIcon = keyof typeof MARKER_ART;

/** Builds an SVG document of `size` points that shows `icons` on top of one another. */
export const buildMarkerSvg = (icons: readonly MarkerIcon[], size: number): string => {
  const markup = icons.map(icon => MARKER_ART[icon].markup).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${markup}</svg>`;
};
