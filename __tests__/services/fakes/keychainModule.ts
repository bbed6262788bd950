import { NativeModules } from 'react-native';

export const itemsByService = new Map();

export const keychainModule = {
  getConstants: () => ({}),
  setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
    itemsByService.set(service, { username, password });
    return { service };
  }),
  getGenericPasswordForOptions: async ({ service }) => itemsByService.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => itemsByService.delete(service),
};
NativeModules.RNKeychainManager = keychainModule;
