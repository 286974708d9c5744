import type { Limit } from '../platform/limits';

export const ROUTE_WRITES: Limit = {
  name: 'route-writes',
  max: 60,
  minutes: 60,
};

/** Each request notifies a driver. */
export const SEAT_REQUESTS: Limit = {
  name: 'seat-requests',
  max: 120,
  minutes: 60,
};
