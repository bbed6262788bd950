import * as v from 'valibot';
import { LIMITS } from '../limits';

export const UuidSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

const EMAIL_MESSAGE = 'Enter an e-mail address, such as name@company.com.';

export const EmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(LIMITS.emailLength, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE),
);

/** Computes the seventh digit of an IMO number from its first six, weighted 7 down to 2. */
export const computeImoCheckDigit = (digits: string): number =>
  [7, 6, 5, 4, 3, 2].reduce((sum, weight, index) => sum + weight * Number(digits[index]), 0) % 10;

// NFKC maps the full-width digits of East Asian keyboards to ASCII.
const stripLabelAndSeparators = (text: string, label: RegExp): string =>
  text
    .normalize('NFKC')
    .replace(/[\s.:#-]/g, '')
    .replace(label, '');

export const ImoSchema = v.pipe(
  v.string(),
  v.transform(text => stripLabelAndSeparators(text, /^IMO(number|no)?/i)),
  v.regex(/^\d{7}$/, 'An IMO number has seven digits.'),
  v.check(
    imo => computeImoCheckDigit(imo) === Number(imo[6]),
    'This IMO number fails its check digit. Look for a typing mistake.',
  ),
);

export const MmsiSchema = v.pipe(
  v.string(),
  v.transform(text => stripLabelAndSeparators(text, /^MMSI/i)),
  v.regex(/^\d{9}$/, 'An MMSI has nine digits.'),
);
