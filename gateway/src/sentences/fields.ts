import {
  HOUR_MS,
  METRES_PER_NAUTICAL_MILE,
  MINUTE_MS,
  SECOND_MS,
  type Coordinates,
} from '@headland/contract';

/** A field is undefined when the sentence ends before it. Every parser reads that as null. */
type Field = string | undefined;

const DECIMAL = /^ *[+-]?(?:\d{1,15}(?:\.\d*)?|\.\d+) *$/;
const INTEGER = /^ *\d{1,15} *$/;
const TIME_OF_DAY = /^\d{6}(?:\.\d*)?$/;
const FIRST_GPS_YEAR = 1980;
const LAST_YEAR = 2199;
const MAX_SPEED_KN = 1000;

const KNOTS_PER_UNIT = new Map([
  ['N', 1],
  ['M', 3600 / METRES_PER_NAUTICAL_MILE],
  ['K', 1000 / METRES_PER_NAUTICAL_MILE],
  ['S', 1609.344 / METRES_PER_NAUTICAL_MILE],
]);

/** Equals `text.split(',')`, which is slower on short strings. */
export const splitFields = (text: string): string[] => {
  const fields: string[] = [];
  let startIndex = 0;
  for (let index = text.indexOf(','); index >= 0; index = text.indexOf(',', startIndex)) {
    fields.push(text.slice(startIndex, index));
    startIndex = index + 1;
  }
  fields.push(text.slice(startIndex));
  return fields;
};

export const parseDecimal = (field: Field = ''): number | null =>
  DECIMAL.test(field) ? Number(field) : null;

export const parseInteger = (field: Field = ''): number | null =>
  INTEGER.test(field) ? Number(field) : null;

/** Parses 0 to 360 degrees. 360 reads as 0. */
export const parseDirection = (field: Field): number | null => {
  const degrees = parseDecimal(field);
  return degrees !== null && degrees >= 0 && degrees <= 360 ? degrees % 360 : null;
};

/** Parses a speed whose `unit` is N (knots), M (m/s), K (km/h) or S (statute miles per hour). */
export const parseSpeedKn = (field: Field, unit: Field): number | null => {
  const speed = parseDecimal(field);
  const factor = KNOTS_PER_UNIT.get(unit ?? '');
  if (speed === null || factor === undefined) {
    return null;
  }
  return speed >= 0 && speed * factor < MAX_SPEED_KN ? speed * factor : null;
};

/** Parses a magnetic deviation or variation. East is positive. */
export const parseCorrectionDeg = (field: Field, side: Field): number | null => {
  const degrees = parseDecimal(field);
  if (degrees === null || Math.abs(degrees) > 180) {
    return null;
  }
  if (side === 'E' || degrees === 0) {
    return degrees;
  }
  return side === 'W' ? -Math.abs(degrees) : null;
};

/** Parses `dddmm.mmm` to degrees. */
const parseDegreesAndMinutes = (field: Field, maxDegrees: number): number | null => {
  const value = parseDecimal(field);
  // Exactly 60 minutes occurs where a receiver rounds without carrying.
  if (value === null || value < 0 || value % 100 > 60) {
    return null;
  }
  const degrees = Math.floor(value / 100) + (value % 100) / 60;
  return degrees <= maxDegrees ? degrees : null;
};

/** Parses the four fields from `startIndex`: latitude, N or S, longitude, E or W. */
export const parseCoordinates = (
  fields: readonly string[],
  startIndex: number,
): Coordinates | null => {
  const lat = parseDegreesAndMinutes(fields[startIndex], 90);
  const lon = parseDegreesAndMinutes(fields[startIndex + 2], 180);
  const latSide = fields[startIndex + 1];
  const lonSide = fields[startIndex + 3];
  const hasSides = (latSide === 'N' || latSide === 'S') && (lonSide === 'E' || lonSide === 'W');
  if (lat === null || lon === null || !hasSides) {
    return null;
  }
  return { lat: latSide === 'S' ? -lat : lat, lon: lonSide === 'W' ? -lon : lon };
};

/** The modes E, M and S mark dead reckoning, manual input and a simulator. */
export const isMeasuredMode = (mode: Field): boolean =>
  mode !== 'E' && mode !== 'M' && mode !== 'S';

/** Parses `hhmmss.ss` to milliseconds after midnight. Second 60 is a leap second. */
export const parseTimeOfDayMs = (field: Field = ''): number | null => {
  if (!TIME_OF_DAY.test(field)) {
    return null;
  }
  const value = Number(field);
  const hours = Math.floor(value / 10_000);
  const minutes = Math.floor(value / 100) % 100;
  const seconds = value % 100;
  return hours < 24 && minutes < 60 && seconds < 61
    ? hours * HOUR_MS + minutes * MINUTE_MS + Math.round(seconds * SECOND_MS)
    : null;
};

/** Parses a date to its midnight UTC. A two-digit year is between 1980 and 2079. */
export const parseDateMs = (
  dayField: Field,
  monthField: Field,
  yearField: Field,
): number | null => {
  const day = parseInteger(dayField);
  const month = parseInteger(monthField);
  let year = parseInteger(yearField);
  if (day === null || month === null || year === null) {
    return null;
  }
  if (year < 100) {
    year += year >= FIRST_GPS_YEAR % 100 ? 1900 : 2000;
  }
  if (year < FIRST_GPS_YEAR || year > LAST_YEAR || month < 1 || month > 12) {
    return null;
  }
  const dateMs = Date.UTC(year, month - 1, day);
  return new Date(dateMs).getUTCDate() === day ? dateMs : null;
};

/** Parses the text that ends a sentence, with its `^HH` escapes and any unescaped commas. */
export const parseTrailingText = (fields: readonly string[], startIndex: number): string =>
  fields
    .slice(startIndex)
    .join(',')
    .replace(/\^([0-9A-F]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .trim();
