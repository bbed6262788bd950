import * as v from 'valibot';

/** The 403 codes that mean the account may not use the service at all. */
export const ACCOUNT_ERROR_CODES = ['needsUpdate', 'suspended', 'agreementExpired'] as const;
export type AccountErrorCode = (typeof ACCOUNT_ERROR_CODES)[number];

/** Every error code of the HTTP API, with its status. */
export const ERROR_STATUS = {
  invalidRequest: 400,
  wrongPassword: 400,
  invalidCredentials: 401,
  unauthenticated: 401,
  needsUpdate: 403,
  suspended: 403,
  agreementExpired: 403,
  passwordChangeRequired: 403,
  forbidden: 403,
  notFound: 404,
  duplicateEmail: 409,
  duplicateImo: 409,
  lastAdministrator: 409,
  noPushDevice: 409,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** `code` is any string, so that an installed app can parse codes added after its release. */
export const ErrorBodySchema = v.object({ code: v.string(), message: v.string() });
export type ErrorBody = v.InferOutput<typeof ErrorBodySchema>;

export const isAccountErrorCode = (code: string): code is AccountErrorCode =>
  ACCOUNT_ERROR_CODES.some(accountCode => accountCode === code);

/** Formats the first validation issue as `path: message`. */
export const formatIssues = (issues: readonly [v.BaseIssue<unknown>, ...unknown[]]): string => {
  const [issue] = issues;
  const path = v.getDotPath(issue);
  const message = issue.message.slice(0, 200);
  return path ? `${path}: ${message}` : message;
};
