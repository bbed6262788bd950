export * from './SettingsHomeScreen';
