/** react-native-dotenv replaces these imports with their values when Metro builds the bundle. */
declare module '@env' {
  export const HEADLAND_SERVER_URL: string | undefined;
}
