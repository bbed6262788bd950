import { ErrorBodySchema, parseJson, SECOND_MS } from '@headland/contract';
import type { BridgeState } from '../bridgeState';
import type { CommandInput, CommandName } from '../commands';

const TOKEN_STORAGE_KEY = 'headland.bridgeToken';
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const NO_ANSWER_MESSAGE = 'The gateway did not answer. Check that it is running, then try again.';

export class PasscodeRequiredError extends Error {}

/** Sends a GET, or a POST when there is a `body`. A thrown error's message is for the crew. */
const sendRequest = async (path: string, body?: unknown): Promise<Response> => {
  const response = await fetch(`/api/${path}`, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      authorization: `Bearer ${localStorage.getItem(TOKEN_STORAGE_KEY) ?? ''}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new Error(NO_ANSWER_MESSAGE, { cause });
  });
  if (response.ok) {
    return response;
  }
  const error = parseJson(ErrorBodySchema, await response.text());
  throw error?.code === 'unauthenticated'
    ? new PasscodeRequiredError(error.message)
    : new Error(error?.message ?? 'The gateway could not save this. Try again.');
};

export const fetchState = async (chatRevision: string): Promise<BridgeState> => {
  const response = await sendRequest(`state?chatRevision=${chatRevision}`);
  return (await response.json()) as BridgeState;
};

export const sendCommand = async <Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
): Promise<void> => {
  await sendRequest(`commands/${name}`, input);
};

export const submitPasscode = async (passcode: string): Promise<void> => {
  const response = await sendRequest('session', { passcode });
  const { token } = (await response.json()) as { token: string };
  localStorage.setItem(TOKEN_STORAGE_KEY, token);
};
