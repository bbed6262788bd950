import type { Coordinates } from '../primitives';
import { wrap360 } from './angles';

/** What is shown for an unknown value. */
export const UNKNOWN_VALUE = '—';

const THOUSANDTHS_PER_DEGREE = 60_000;

// Rounding the whole angle first carries 59.9999′ into the next degree.
const formatAngle = (angle: number, degreeDigits: number, positive: string, negative: string) => {
  const thousandths = Math.round(Math.abs(angle) * THOUSANDTHS_PER_DEGREE);
  const degrees = String(Math.floor(thousandths / THOUSANDTHS_PER_DEGREE));
  const minutes = ((thousandths % THOUSANDTHS_PER_DEGREE) / 1000).toFixed(3);
  const hemisphere = angle < 0 && thousandths > 0 ? negative : positive;
  return `${degrees.padStart(degreeDigits, '0')}°${minutes.padStart(6, '0')}′${hemisphere}`;
};

/** Formats a latitude as `35°30.000′N`. */
export const formatLatitude = (lat: number): string => formatAngle(lat, 2, 'N', 'S');

/** Formats a longitude as `017°56.000′W`. */
export const formatLongitude = (lon: number): string => formatAngle(lon, 3, 'E', 'W');

export const formatCoordinates = ({ lat, lon }: Coordinates): string =>
  `${formatLatitude(lat)}, ${formatLongitude(lon)}`;

/** Formats a heading, course or bearing as `007°`. */
export const formatDirection = (degrees: number | null): string =>
  degrees === null ? UNKNOWN_VALUE : `${String(wrap360(Math.round(degrees))).padStart(3, '0')}°`;
