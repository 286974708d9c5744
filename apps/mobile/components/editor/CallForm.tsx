import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Call } from '@trayecto/domain/bulletins/call';
import { callFormSchema, dayAndTime } from '@trayecto/domain/bulletins/forms';
import { isTueThu } from '@trayecto/domain/bulletins/publication';
import { ProvinceField } from '@/components/fields/CatalogueFields';
import { CheckField } from '@/components/fields/CheckField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { Block } from '@/components/ui/Block';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { categoryOptions } from '@/utils/bulletins';
import { BulletinForm } from './BulletinForm';

export function CallForm({ saved }: { saved?: Call }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(callFormSchema, {
    title: '',
    summary: '',
    sourceRef: '',
    status: 'draft',
    publishedOn: useToday(),
    notifyAnyway: false,
    ...saved,
    province: saved?.province ?? '',
    closes: dayAndTime(saved?.closesAt ?? null),
  });
  const { publishedOn, closes } = form.values;

  const effect = saved?.isAnnounced ? (
    <Block tone="info">{t('editor.alreadyNotified')}</Block>
  ) : isTueThu(publishedOn) ? (
    <Block tone="info">{t('editor.willNotify')}</Block>
  ) : (
    <CheckField
      label={t('editor.notifyAnyway')}
      hint={t('editor.notifyAnywayHint')}
      {...form.field('notifyAnyway')}
    />
  );

  return (
    <BulletinForm
      kind="calls"
      saved={saved}
      form={form}
      title={form.field('title')}
      sourceRef={form.field('sourceRef')}
      status={form.field('status')}
      effect={effect}
    >
      <TextField
        label={t('editor.form.summary')}
        multiline
        {...form.field('summary')}
      />
      <ChoiceField
        label={t('bulletins.categoryLabel')}
        options={categoryOptions()}
        {...form.field('category')}
      />
      <ProvinceField
        emptyLabel={t('bulletins.allProvinces')}
        {...form.field('province')}
      />
      <DateField
        label={t('bulletins.publishedOn')}
        {...form.field('publishedOn')}
      />
      <DateField
        label={t('editor.form.closesOn')}
        min={publishedOn || undefined}
        onClear={() => form.field('closes').onChange(dayAndTime(null))}
        {...form.field('closes.day')}
      />
      {closes.day ? (
        <DateField
          mode="time"
          label={t('editor.form.closesAt')}
          {...form.field('closes.time')}
        />
      ) : null}
    </BulletinForm>
  );
}
