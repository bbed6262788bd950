module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', { allowlist: ['HEADLAND_SERVER_URL'], quiet: true }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
