import * as v from 'valibot';

/** Application close codes of the three sockets. After any other code a client reconnects. */
export const CLOSE_CODES = {
  /** The token, credential or key is not valid, or no longer. */
  unauthenticated: 4401,
  /** The account may not use the service. The close reason is the HTTP error code. */
  forbidden: 4403,
} as const;

/** Parses JSON text against `schema`. Returns null for malformed JSON or another shape. */
export const parseJson = <Schema extends v.GenericSchema>(
  schema: Schema,
  text: string,
): v.InferOutput<Schema> | null => {
  try {
    return v.parse(schema, JSON.parse(text), { abortEarly: true });
  } catch {
    return null;
  }
};

interface BackoffOptions {
  baseMs: number;
  maxMs: number;
}

/** Exponential backoff with jitter: between half and all of `baseMs * 2^attempt`, capped. */
export const computeBackoffMs = (
  attempt: number,
  { baseMs, maxMs }: BackoffOptions,
  random: () => number = Math.random,
): number => Math.min(maxMs, baseMs * 2 ** attempt) * (0.5 + random() / 2);
