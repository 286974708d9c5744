import Constants from 'expo-constants';

/**
 * The API's address, or null when this build has none that is safe: a release
 * build sends passwords over HTTPS only.
 */
export function serverAddress(): string | null {
  const configured: string | undefined = Constants.expoConfig?.extra?.apiUrl;
  if (!__DEV__) return configured?.startsWith('https://') ? configured : null;
  const devMachine = Constants.expoConfig?.hostUri?.split(':')[0];
  return configured ?? `http://${devMachine ?? '127.0.0.1'}:3000`;
}
