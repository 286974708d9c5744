import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { postKindSchema, type OfferInput } from '@trayecto/domain/swaps/offer';
import {
  BodyField,
  ProvinceField,
  SpecialtyField,
} from '@/components/fields/CatalogueFields';
import { CheckField } from '@/components/fields/CheckField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { MunicipalityField } from '@/components/fields/MunicipalityField';
import { TextField } from '@/components/fields/TextField';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import type { OfferValues } from '@/utils/offerDraft';

export type OfferForm = SchemaForm<OfferValues, OfferInput>;

export function PostFields({
  form,
  townName,
}: {
  form: OfferForm;
  townName: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { body, province } = form.values;
  return (
    <>
      <ChoiceField
        label={t('swaps.form.kind')}
        options={postKindSchema.options.map(value => ({
          value,
          label: t(`swaps.kind.${value}`),
        }))}
        {...form.field('postKind')}
      />
      <TextField
        label={t('swaps.offer.post')}
        hint={t('swaps.form.postHint')}
        {...form.field('currentPost')}
      />
      <ProvinceField
        label={t('swaps.filter.province')}
        {...form.field('province')}
      />
      <MunicipalityField
        label={t('swaps.form.municipality')}
        name={townName}
        province={province}
        {...form.field('municipality')}
      />
      <BodyField
        {...form.field('body')}
        onChange={code => {
          form.field('body').onChange(code);
          form.field('specialty').onChange('');
        }}
      />
      <SpecialtyField body={body} {...form.field('specialty')} />
      <CheckField
        label={t('swaps.form.bilingual')}
        {...form.field('isBilingual')}
      />
    </>
  );
}
