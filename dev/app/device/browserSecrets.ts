import type { SecretStorage } from '../../../src/services';

/** Stands in for the keychain. `localStorage` is not encrypted, so it suits test logins only. */
export const browserSecrets: SecretStorage = {
  read: name => Promise.resolve(localStorage.getItem(`keychain/${name}`)),
  write: (name, value) => Promise.resolve(localStorage.setItem(`keychain/${name}`, value)),
  remove: name => Promise.resolve(localStorage.removeItem(`keychain/${name}`)),
};
