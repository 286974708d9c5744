import { ctx as routes } from 'expo-router/_ctx';

/**
 * The web build loads each screen on demand, which offline would fail. One at
 * a time, so that a screen the teacher opens meanwhile does not queue.
 */
export async function fetchRemainingScreens(): Promise<void> {
  for (const route of routes.keys()) await routes(route);
}
