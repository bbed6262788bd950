import {
  ChatBodySchema,
  createTypedTextSchema,
  LIMITS,
  parseTimestamp,
  TimestampInputSchema,
  UuidSchema,
} from '@headland/contract';
import * as v from 'valibot';

const MAX_HEIGHT_M = 30;
const HEIGHT_MESSAGE = `Enter a height from 0 to ${MAX_HEIGHT_M} metres, such as 2.5.`;

/** A height as it is typed: with a decimal point or comma, with or without its unit, or empty. */
const TypedHeightSchema = v.pipe(
  v.string(),
  v.maxLength(20, HEIGHT_MESSAGE),
  v.transform(text => text.normalize('NFKC').trim().replace(',', '.')),
  v.regex(/^((\d+\.?\d*|\.\d+) *m?)?$/i, HEIGHT_MESSAGE),
  v.transform(text => (text === '' ? null : parseFloat(text))),
  v.check(heightM => heightM === null || heightM <= MAX_HEIGHT_M, HEIGHT_MESSAGE),
);

/** The body of `POST /api/commands/NAME`. The page's forms validate with the same schemas. */
export const COMMAND_SCHEMAS = {
  raiseEmergency: v.object({
    text: v.pipe(
      createTypedTextSchema(LIMITS.alertTextLength),
      v.transform(text => text || 'Emergency on board'),
    ),
  }),
  clearAlert: v.object({ code: v.string() }),
  sendMessage: v.object({
    id: UuidSchema,
    body: ChatBodySchema,
    lastReadIndex: v.optional(v.number(), 0),
  }),
  markRead: v.object({ lastIndex: v.number() }),
  setDestination: v.object({
    destination: v.pipe(
      createTypedTextSchema(LIMITS.nameLength),
      v.nonEmpty('Enter the destination.'),
    ),
    eta: v.nullable(
      v.pipe(
        v.string(),
        v.check(text => parseTimestamp(text) !== null, 'Enter a full date and time.'),
        TimestampInputSchema,
      ),
    ),
  }),
  markArrival: v.object({}),
  reportSeaState: v.pipe(
    v.object({ waveM: TypedHeightSchema, swellM: TypedHeightSchema }),
    v.forward(
      v.check(
        ({ waveM, swellM }) => waveM !== null || swellM !== null,
        'Enter at least one height.',
      ),
      ['waveM'],
    ),
  ),
};

export type CommandName = keyof typeof COMMAND_SCHEMAS;
export type CommandInput<Name extends CommandName> = v.InferInput<(typeof COMMAND_SCHEMAS)[Name]>;
export type Command<Name extends CommandName> = v.InferOutput<(typeof COMMAND_SCHEMAS)[Name]>;
