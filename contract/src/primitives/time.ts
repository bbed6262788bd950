import * as v from 'valibot';

const ISO_TIMESTAMP =
  /^(\d{4})-(\d\d)-(\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d{1,9}))?)?(?:Z|([+-]\d\d):?(\d\d)?)$/i;
/** Matches only valid times in the form of `formatTimestamp`, on a day that every year has. */
const NORMALIZED_TIMESTAMP =
  /^2\d{3}-(?!02-29|02-3|0[469]-31|11-31)(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const MAX_EPOCH_MS = Date.UTC(9999, 11, 31);

// Date.parse rolls 30 February over into March instead of rejecting it.
const isCalendarDate = (year: number, month: number, day: number): boolean =>
  day <= 28 || day <= new Date(Date.UTC(year, month, 0)).getUTCDate();

/** Parses an ISO 8601 time with any UTC offset to epoch milliseconds, or returns null. */
export const parseTimestamp = (text: string): number | null => {
  const match = ISO_TIMESTAMP.exec(text);
  if (!match) {
    return null;
  }
  const [, year, month, day, time, seconds = '00', fraction = '', hours, minutes = '00'] = match;
  if (!isCalendarDate(Number(year), Number(month), Number(day))) {
    return null;
  }
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const offset = hours ? `${hours}:${minutes}` : 'Z';
  const epochMs = Date.parse(`${year}-${month}-${day}T${time}:${seconds}.${milliseconds}${offset}`);
  return epochMs >= 0 && epochMs <= MAX_EPOCH_MS ? epochMs : null;
};

export const formatTimestamp = (epochMs: number): string => new Date(epochMs).toISOString();

/** A time that the server sends: UTC with milliseconds, so that times compare as strings. */
export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** A time that the server accepts: any offset, normalized to the form of `TimestampSchema`. */
export const TimestampInputSchema = v.pipe(
  v.string(),
  v.description('ISO 8601 time with a UTC offset'),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    // Most units send this form, which needs neither parsing nor formatting.
    if (NORMALIZED_TIMESTAMP.test(dataset.value)) {
      return dataset.value;
    }
    const epochMs = parseTimestamp(dataset.value);
    if (epochMs === null) {
      addIssue({ message: 'Expected an ISO 8601 time with an offset, as in 2027-01-08T03:00:00Z' });
      return NEVER;
    }
    return formatTimestamp(epochMs);
  }),
);

const DATE_MESSAGE = 'Expected a calendar date as YYYY-MM-DD';

export const DateSchema = v.pipe(
  v.string(),
  v.isoDate(DATE_MESSAGE),
  v.check(date => parseTimestamp(`${date}T00:00Z`) !== null, DATE_MESSAGE),
);
