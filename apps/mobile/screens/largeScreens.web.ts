import { lazy } from 'react';

// Their chart and their draggable list weigh half as much as the rest of the app.
const FILES = {
  serviceTime: () => import('./career/ServiceTimeScreen'),
  routeForm: () => import('./rides/RouteFormScreen'),
};

export const ServiceTimeScreen = lazy(FILES.serviceTime);
export const RouteFormScreen = lazy(FILES.routeForm);

/** Fetches them ahead of their use, which offline would be too late. */
export const fetchLargeScreens = (): Promise<unknown> =>
  Promise.all(Object.values(FILES).map(fetchFile => fetchFile()));
