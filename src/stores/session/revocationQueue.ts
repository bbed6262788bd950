import { MINUTE_MS, parseJson } from '@headland/contract';
import * as v from 'valibot';
import type { Services } from '../../services';
import { createCoalescedTask } from '../../utils/coalescedTask';
import { createSerialQueue } from '../../utils/serialQueue';
import { getSessionEndReason } from './sessionApi';

const RETRY_INTERVAL_MS = MINUTE_MS;
const TokenListSchema = v.array(v.string());

/** Keeps the tokens of ended sessions in the keychain until the server has revoked them. */
export const createRevocationQueue = ({ api, secrets }: Services) => {
  const runExclusively = createSerialQueue();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const readTokens = async () =>
    parseJson(TokenListSchema, (await secrets.read('pendingRevocations')) ?? '[]') ?? [];

  const updateTokens = (update: (tokens: string[]) => string[]) =>
    runExclusively(async () => {
      const tokens = update(await readTokens());
      await (tokens.length > 0
        ? secrets.write('pendingRevocations', JSON.stringify(tokens))
        : secrets.remove('pendingRevocations'));
    });

  const revokeToken = async (token: string) => {
    try {
      await api.request('signOut', {}, token);
    } catch (error) {
      if (!getSessionEndReason(error)) {
        throw error;
      }
    }
    await updateTokens(tokens => tokens.filter(candidate => candidate !== token));
  };

  const cancelRetry = () => clearTimeout(retryTimer);

  const flush = createCoalescedTask(async () => {
    cancelRetry();
    try {
      for (const token of await runExclusively(readTokens)) {
        await revokeToken(token);
      }
    } catch {
      retryTimer = setTimeout(() => void flush(), RETRY_INTERVAL_MS);
    }
  });

  const addToken = (token: string) => updateTokens(tokens => [...tokens, token]);

  return { addToken, flush, cancelRetry };
};
