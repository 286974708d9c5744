import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { stopInputSchema, type StopInput } from '@trayecto/domain/rides/route';
import { PlaceField } from '@/components/fields/PlaceField';
import { TextField } from '@/components/fields/TextField';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { stopAt } from './routeValues';

interface StopEditorProps {
  stop: StopInput;
  isTimed: boolean;
  province: string;
  onDone: (stop: StopInput) => void;
}

export function StopEditor({
  stop,
  isTimed,
  province,
  onDone,
}: StopEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(stopInputSchema, stop);
  const label = form.field('label');
  const minutes = form.field('offsetMin');
  return (
    <>
      <PlaceField
        label={t('rides.form.stopPlace')}
        province={province}
        value={label.value}
        error={label.error ?? form.field('lat').error}
        onChange={(text, place) => {
          const { lat, lng } = stopAt(text, place, 0);
          label.onChange(text);
          form.field('lat').onChange(lat);
          form.field('lng').onChange(lng);
        }}
      />
      {isTimed && (
        <TextField
          label={t('rides.form.minutes')}
          inputMode="numeric"
          maxLength={3}
          value={Number.isNaN(minutes.value) ? '' : String(minutes.value)}
          error={minutes.error}
          onChange={text => minutes.onChange(parseInt(text, 10))}
        />
      )}
      <Button
        label={t('common.done')}
        onPress={form.handle(async checked => onDone(checked))}
      />
    </>
  );
}
