import * as v from 'valibot';

// Tab and line feed are kept. PostgreSQL rejects NUL and unpaired surrogates.
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F-\u009F]/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

export const countCodePoints = (text: string): number => Array.from(text).length;

export const truncateText = (text: string, maxCodePoints: number): string =>
  text.length <= maxCodePoints
    ? text
    : Array.from(text.slice(0, maxCodePoints * 2))
        .slice(0, maxCodePoints)
        .join('');

/** Normalizes line breaks, replaces characters that cannot be stored or shown, and trims. */
export const sanitizeText = (text: string): string =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(SURROGATES, match => (match.length === 2 ? match : '\uFFFD'))
    .trim();

/** Text that a person types. It is rejected when too long, so that they can shorten it. */
export const createTypedTextSchema = (maxCodePoints: number) =>
  v.pipe(
    v.string(),
    v.transform(sanitizeText),
    v.check(
      text => truncateText(text, maxCodePoints) === text,
      `Use at most ${maxCodePoints} characters.`,
    ),
  );

/** Text that equipment sends. It is truncated, since nobody is there to shorten it. */
export const createTruncatedTextSchema = (maxCodePoints: number) =>
  v.pipe(
    v.string(),
    v.transform(text => truncateText(sanitizeText(text), maxCodePoints)),
  );
