import * as Location from 'expo-location';
import type { Point } from '@trayecto/domain/common/geo';

export type LocationFailure = 'refused' | 'unavailable';

/** Indoors a fix may never come. */
const TIMEOUT_MS = 15_000;

/** About a kilometre: enough for "near me", and nobody's front door. */
const blur = (degrees: number): number => Math.round(degrees * 100) / 100;

/** Asks for the permission if it has not been given. */
export async function roughPosition(): Promise<Point | LocationFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'refused';
    const { coords } = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }),
      new Promise<never>(
        (_, reject) => (timer = setTimeout(reject, TIMEOUT_MS))
      ),
    ]);
    return { lat: blur(coords.latitude), lng: blur(coords.longitude) };
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
