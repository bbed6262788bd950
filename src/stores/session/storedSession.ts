import { parseJson, UserSchema } from '@headland/contract';
import * as v from 'valibot';
import type { Services } from '../../services';
import { INSTALL_MARKER_KEY } from '../cache/storageKeys';

const StoredSessionSchema = v.object({ token: v.string(), user: UserSchema });
export type StoredSession = v.InferOutput<typeof StoredSessionSchema>;

/** Reads the keychain's session, and whether an earlier installation left it behind. */
export const readStoredSession = async ({ secrets, storage }: Services) => {
  const [text, markers] = await Promise.all([
    secrets.read('session'),
    storage.getMany([INSTALL_MARKER_KEY]),
  ]);
  return {
    session: text === null ? null : parseJson(StoredSessionSchema, text),
    isFromEarlierInstall: !markers[INSTALL_MARKER_KEY],
  };
};

export const writeStoredSession = async (
  { secrets, storage }: Services,
  session: StoredSession,
): Promise<void> => {
  await storage.setMany({ [INSTALL_MARKER_KEY]: 'true' });
  await secrets.write('session', JSON.stringify(session));
};
