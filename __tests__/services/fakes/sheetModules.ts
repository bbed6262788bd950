import { NativeModules } from 'react-native';

export const shareModule = {
  getConstants: () => ({}),
  open: jest.fn(async () => ({ success: true })),
};
export const legalModule = { launchLicenseListScreen: jest.fn() };
export const printerModule = { printHtml: jest.fn(async () => {}) };

NativeModules.RNShare = shareModule;
NativeModules.ReactNativeLegalModule = legalModule;
NativeModules.HtmlPrinter = printerModule;
