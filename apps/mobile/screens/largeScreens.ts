export { default as ServiceTimeScreen } from './career/ServiceTimeScreen';
export { default as RouteFormScreen } from './rides/RouteFormScreen';

/** On a phone every screen is in the bundle already. */
export const fetchLargeScreens = (): Promise<unknown> => Promise.resolve();
