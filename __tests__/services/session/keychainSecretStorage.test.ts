import { itemsByService, keychainModule } from '../fakes/keychainModule';
import { createKeychainSecretStorage } from '../../../src/services/session/keychainSecretStorage';

const secrets = createKeychainSecretStorage();

beforeEach(() => itemsByService.clear());

test('reads back a secret', async () => {
  await secrets.write('session', 'token');

  expect(await secrets.read('session')).toBe('token');
});

test('removes only the named secret', async () => {
  await secrets.write('session', 'token');
  await secrets.write('pendingRevocations', 'old-token');

  await secrets.remove('session');

  expect(await secrets.read('session')).toBeNull();
  expect(await secrets.read('pendingRevocations')).toBe('old-token');
});

test('stores a secret for this device only, without a biometric prompt', async () => {
  await secrets.write('session', 'token');

  expect(keychainModule.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain does not store the secret', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(secrets.write('session', 'token')).rejects.toThrow('"session"');
});
