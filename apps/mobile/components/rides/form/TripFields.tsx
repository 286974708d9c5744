import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { directionSchema, MAX_SEATS } from '@trayecto/domain/rides/route';
import { ChoiceField, MultiChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { weekdayName, WEEKDAYS } from '@/utils/rideText';
import type { RouteFormState } from './routeValues';

const SEAT_OPTIONS = Array.from({ length: MAX_SEATS }, (_, at) => ({
  value: at + 1,
  label: String(at + 1),
}));

export function TripFields({ form }: { form: RouteFormState }): ReactElement {
  const { t } = useTranslation();
  const { direction, costPerTrip } = form.values;
  const timeField = (
    name: 'departTime' | 'returnTime',
    hint?: string
  ): ReactElement => (
    <DateField
      mode="time"
      label={t(`rides.form.${name}`)}
      hint={hint}
      {...form.field(name)}
      // An emptied time must not block the form once its field is hidden.
      onChange={time => form.field(name).onChange(time || null)}
    />
  );
  return (
    <>
      <ChoiceField
        label={t('rides.directionLabel')}
        options={directionSchema.options.map(value => ({
          value,
          label: t(`rides.direction.${value}`),
        }))}
        {...form.field('direction')}
      />
      <MultiChoiceField<number>
        label={t('rides.form.weekdays')}
        options={WEEKDAYS.map(value => ({
          value,
          label: weekdayName(value),
        }))}
        {...form.field('weekdays')}
      />
      {direction !== 'return' && timeField('departTime')}
      {direction !== 'to_school' &&
        timeField('returnTime', t('rides.form.returnHint'))}
      <ChoiceField
        label={t('rides.form.seats')}
        options={SEAT_OPTIONS}
        {...form.field('seats')}
      />
      <TextField
        label={t('rides.form.cost')}
        hint={t('rides.form.costHint')}
        inputMode="decimal"
        {...form.field('costPerTrip')}
        value={String(costPerTrip)}
      />
    </>
  );
}
