import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretName, SecretStorage } from './secretStorage';

const getServiceName = (name: SecretName): string => `app.headland.mobile.${name}`;

/** Secrets never leave this device, and are readable from its first unlock after a restart. */
export const createKeychainSecretStorage = (): SecretStorage => ({
  async read(name) {
    const credentials = await getGenericPassword({ service: getServiceName(name) });
    return credentials ? credentials.password : null;
  },

  async write(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getServiceName(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret "${name}"`);
    }
  },

  async remove(name) {
    await resetGenericPassword({ service: getServiceName(name) });
  },
});
