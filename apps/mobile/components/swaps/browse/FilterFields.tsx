import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { specialtySchema } from '@trayecto/domain/catalogue/schemas';
import type { OfferFilter } from '@trayecto/domain/swaps/finding';
import {
  BodyField,
  ProvinceField,
  SpecialtyField,
} from '@/components/fields/CatalogueFields';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useProfile } from '@/hooks/useAccount';

interface FilterFieldsProps {
  filter: OfferFilter;
  onApply: (filter: OfferFilter) => void;
}

/** The content of the filter sheet. Nothing applies until its button is pressed. */
export function FilterFields({
  filter,
  onApply,
}: FilterFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { body, specialty } = useProfile();
  const [draft, setDraft] = useState(filter);
  const [error, setError] = useState<string>();
  const bind = (name: keyof OfferFilter) =>
    ({
      emptyLabel: t('swaps.filter.any'),
      value: draft[name],
      onChange: (code: string) =>
        setDraft({ ...draft, [name]: code || undefined }),
    }) as const;

  function apply(): void {
    const fault = specialtySchema.optional().safeParse(draft.specialty).error;
    if (fault) setError(fault.issues[0]?.message);
    else onApply(draft);
  }

  return (
    <>
      <BodyField
        {...bind('body')}
        onChange={code =>
          setDraft({ ...draft, body: code || undefined, specialty: undefined })
        }
      />
      <SpecialtyField
        body={draft.body ?? ''}
        {...bind('specialty')}
        error={error}
      />
      <ProvinceField label={t('swaps.filter.province')} {...bind('province')} />
      <ProvinceField
        label={t('swaps.filter.target')}
        {...bind('targetProvince')}
      />
      <Column gap="xs">
        <Button label={t('swaps.filter.apply')} onPress={apply} />
        <Button
          kind="text"
          label={t('swaps.filter.mySpecialty')}
          onPress={() => onApply({ ...draft, body, specialty })}
        />
      </Column>
    </>
  );
}
