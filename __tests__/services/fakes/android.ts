// Import this before notifee, which reads the platform and its native module while it loads.
import { NativeModules, Platform } from 'react-native';

Platform.OS = 'android';

export const alarmChannelModule = { createChannel: jest.fn(async () => {}) };
NativeModules.AlarmChannelAndroid = alarmChannelModule;

export const installPushSocketModule = () => {
  const pushSocket = {
    storedOptions: null,
    start: async options => {
      pushSocket.storedOptions = options;
    },
    stop: async () => {
      pushSocket.storedOptions = null;
    },
    getRegistrationId: async () => pushSocket.storedOptions?.registrationId ?? null,
    sendText: jest.fn(),
    scheduleReconnect: jest.fn(),
  };
  NativeModules.PushSocketAndroid = pushSocket;
  return pushSocket;
};
