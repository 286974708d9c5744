import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PROVINCES, findProvince } from '@trayecto/domain/catalogue/provinces';
import { MAX_DESIRED_PROVINCES } from '@trayecto/domain/swaps/offer';
import { ProvinceField } from '@/components/fields/CatalogueFields';
import { MultiChoiceField } from '@/components/fields/ChoiceField';
import type { BoundField } from '@/hooks/useSchemaForm';

/** The teacher's region is a tap away; any other province is in the list. */
export function DesiredProvincesField({
  home,
  ...field
}: BoundField<string[]> & { home: string }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = field;
  const region = findProvince(home)?.region;
  const offered = PROVINCES.filter(
    one => one.region === region || value.includes(one.code)
  );
  return (
    <>
      <MultiChoiceField
        label={t('swaps.offer.desired')}
        hint={t('swaps.form.desiredHint')}
        options={offered.map(one => ({ value: one.code, label: one.name }))}
        {...field}
        error={
          value.length > MAX_DESIRED_PROVINCES
            ? t('swaps.form.tooMany')
            : field.error
        }
      />
      {value.length < MAX_DESIRED_PROVINCES && (
        <ProvinceField
          label={t('swaps.form.otherProvince')}
          value=""
          onChange={code => onChange([...new Set([...value, code])])}
        />
      )}
    </>
  );
}
