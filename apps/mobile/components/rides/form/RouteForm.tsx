import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routeInputSchema, type Route } from '@trayecto/domain/rides/route';
import { PlaceField } from '@/components/fields/PlaceField';
import { SchoolFields } from '@/components/fields/SchoolFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { useProfile } from '@/hooks/useAccount';
import { useSaveRoute } from '@/hooks/useRoutes';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { toast } from '@/services/feedback';
import { goBack } from '@/utils/navigation';
import { startingValues, stopAt } from './routeValues';
import { StopsField } from './StopsField';
import { TripFields } from './TripFields';

export function RouteForm({ route }: { route?: Route }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const save = useSaveRoute(route?.id);
  const form = useSchemaForm(routeInputSchema, startingValues(route, profile));
  const { stops, direction, departTime } = form.values;
  // The origin field stands for the first stop, except on a route made without one there.
  const [pinned] = useState(
    !route || route.stops[0]?.label === route.originLabel ? 1 : 0
  );
  const origin = form.field('originLabel');
  const allStops = form.field('stops');

  const submit = form.handle(async input => {
    const { id } = await save.submit({
      ...input,
      departTime: direction === 'return' ? null : input.departTime,
    });
    toast(t('rides.form.saved'));
    if (route) goBack();
    else router.replace({ pathname: '/rides/[id]', params: { id } });
  });

  return (
    <FormScreen
      title={t(route ? 'rides.route.edit' : 'rides.form.newTitle')}
      form={form}
      submitLabel={route ? undefined : t('rides.form.publish')}
      onSubmit={submit}
    >
      <PlaceField
        label={t('rides.form.origin')}
        hint={t('rides.form.originHint')}
        province={profile.province}
        value={origin.value}
        error={origin.error ?? form.field('stops.0.lat').error}
        onChange={(text, place) => {
          origin.onChange(text);
          if (pinned)
            allStops.onChange([stopAt(text, place, 0), ...stops.slice(1)]);
        }}
      />
      <SchoolFields
        school={{ label: t('rides.form.school'), ...form.field('schoolName') }}
        municipality={{
          label: t('rides.form.municipality'),
          hint: t('rides.form.municipalityHint'),
          ...form.field('municipality'),
        }}
        municipalityName={(route ?? profile).municipalityName}
        province={profile.province}
      />
      <TripFields form={form} />
      <StopsField
        value={stops.slice(pinned)}
        onChange={next =>
          allStops.onChange([...stops.slice(0, pinned), ...next])
        }
        error={allStops.error}
        departTime={direction === 'return' ? null : departTime}
        province={profile.province}
      />
    </FormScreen>
  );
}
