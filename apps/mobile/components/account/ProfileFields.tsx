import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from '@trayecto/domain/common/zod';
import {
  teacherStatusSchema,
  type ProfileInput,
  type profileInputSchema,
} from '@trayecto/domain/accounts/profile';
import {
  BodyField,
  ProvinceField,
  SpecialtyField,
} from '@/components/fields/CatalogueFields';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { SchoolFields } from '@/components/fields/SchoolFields';
import { TextField } from '@/components/fields/TextField';
import type { SchemaForm } from '@/hooks/useSchemaForm';

interface ProfileFieldsProps {
  form: SchemaForm<z.input<typeof profileInputSchema>, ProfileInput>;
  municipalityName?: string | null;
}

export function ProfileFields({
  form,
  municipalityName,
}: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { province, body } = form.values;
  return (
    <>
      <TextField
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('displayName')}
      />
      <ChoiceField
        label={t('account.statusLabel')}
        options={teacherStatusSchema.options.map(value => ({
          value,
          label: t(`account.status.${value}`),
        }))}
        {...form.field('status')}
      />
      <ProvinceField {...form.field('province')} />
      <BodyField
        {...form.field('body')}
        onChange={code => {
          form.field('body').onChange(code);
          form.field('specialty').onChange('');
        }}
      />
      <SpecialtyField body={body} {...form.field('specialty')} />
      <SchoolFields
        school={{ label: t('account.school'), ...form.field('schoolName') }}
        municipality={{
          label: t('account.municipality'),
          hint: t('account.municipalityHint'),
          ...form.field('municipality'),
        }}
        municipalityName={municipalityName}
        province={province}
      />
    </>
  );
}
