import type { DefaultValues } from 'react-hook-form';
import type { Profile } from '@trayecto/domain/accounts/profile';
import type { Place } from '@trayecto/domain/catalogue/schemas';
import type { z } from '@trayecto/domain/common/zod';
import { formatEuros } from '@trayecto/domain/rides/cost';
import type {
  Route,
  RouteInput,
  routeInputSchema,
  StopInput,
} from '@trayecto/domain/rides/route';
import { departureTime } from '@trayecto/domain/rides/timetable';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { WEEKDAYS } from '@/utils/rideText';

type RouteValues = z.input<typeof routeInputSchema>;
export type RouteFormState = SchemaForm<RouteValues, RouteInput>;

const USUAL_TIMES = { departTime: '07:30', returnTime: '14:45' };

/** Text that was typed but not picked has no point, which the schema refuses. */
export const stopAt = (
  label: string,
  place: Place | null,
  offsetMin: number
): StopInput => ({
  label,
  lat: place?.lat ?? NaN,
  lng: place?.lng ?? NaN,
  offsetMin,
});

export function startingValues(
  route: Route | undefined,
  profile: Profile
): DefaultValues<RouteValues> {
  if (!route)
    return {
      ...USUAL_TIMES,
      originLabel: '',
      schoolName: profile.schoolName ?? '',
      municipality: profile.municipality,
      direction: 'both',
      weekdays: [...WEEKDAYS],
      seats: 3,
      costPerTrip: '',
      stops: [stopAt('', null, 0)],
    };
  const { direction, departTime, returnTime } = route;
  const times =
    direction === 'return'
      ? { ...USUAL_TIMES, returnTime: departureTime(route, 'return') }
      : { departTime, returnTime: returnTime ?? USUAL_TIMES.returnTime };
  return { ...route, ...times, costPerTrip: formatEuros(route.costPerTrip) };
}
