/** The lowest whole-knot speed of each Beaufort force, from force 0. */
const BEAUFORT_SCALE = [
  { minKn: 0, name: 'calm' },
  { minKn: 1, name: 'light air' },
  { minKn: 4, name: 'light breeze' },
  { minKn: 7, name: 'gentle breeze' },
  { minKn: 11, name: 'moderate breeze' },
  { minKn: 17, name: 'fresh breeze' },
  { minKn: 22, name: 'strong breeze' },
  { minKn: 28, name: 'near gale' },
  { minKn: 34, name: 'gale' },
  { minKn: 41, name: 'strong gale' },
  { minKn: 48, name: 'storm' },
  { minKn: 56, name: 'violent storm' },
  { minKn: 64, name: 'hurricane' },
];

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** Formats a wind speed as `Force 8, gale`. */
export const formatBeaufort = (windKn: number): string => {
  const force = BEAUFORT_SCALE.filter(({ minKn }) => Math.round(windKn) >= minKn).length - 1;
  return `Force ${force}, ${BEAUFORT_SCALE[force]?.name}`;
};

export const formatCompassPoint = (degrees: number): string =>
  `${COMPASS_POINTS[Math.round(degrees / 22.5) % COMPASS_POINTS.length]}`;
