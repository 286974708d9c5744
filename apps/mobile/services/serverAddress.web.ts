/** The server that serves the web build is also its API. */
export function serverAddress(): string | null {
  return __DEV__ ? `http://${location.hostname}:3000` : location.origin;
}
