import { NativeModules } from 'react-native';
import { createApnsPushTransport } from '../../../src/services/push/apnsPushTransport';

const apnsModule = { registerDevice: jest.fn(), unregisterDevice: jest.fn() };
NativeModules.ApnsRegistrationIOS = apnsModule;

afterEach(() => jest.useRealTimers());

test('builds the registration from the device token', async () => {
  apnsModule.registerDevice.mockResolvedValue('0a1b');

  const registration = await createApnsPushTransport().createRegistration();

  expect(registration).toEqual({ platform: 'ios', token: '0a1b' });
});

test('rejects when APNs does not answer', async () => {
  jest.useFakeTimers();
  apnsModule.registerDevice.mockReturnValue(new Promise(() => {}));

  const registration = createApnsPushTransport().createRegistration();
  jest.advanceTimersByTime(15_000);

  await expect(registration).rejects.toThrow('APNs registration timed out');
});

test('unregisters from APNs on stop', async () => {
  await createApnsPushTransport().stop();

  expect(apnsModule.unregisterDevice).toHaveBeenCalledTimes(1);
});
