import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FACTS_ASKED } from '@trayecto/domain/swaps/eligibility';
import { factsSchema } from '@trayecto/domain/swaps/offer';
import { CheckField } from '@/components/fields/CheckField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import type { OfferForm } from './PostFields';

/** The opt-in to eligibility guidance, and the questions for this kind of post. */
export function FactsFields({ form }: { form: OfferForm }): ReactElement {
  const { t } = useTranslation();
  const { facts, postKind } = form.values;
  const setFacts = form.field('facts').onChange;
  const answers = [
    { value: true, label: t('swaps.form.yes') },
    { value: false, label: t('swaps.form.no') },
    { value: null, label: t('swaps.form.unsaid') },
  ];
  return (
    <>
      <CheckField
        label={t('swaps.form.optIn')}
        hint={t('swaps.form.optInHint')}
        value={Boolean(facts)}
        onChange={isOn => setFacts(isOn ? factsSchema.parse({}) : null)}
      />
      {facts &&
        postKind &&
        FACTS_ASKED[postKind].map(fact => (
          <ChoiceField
            key={fact}
            label={t(`swaps.form.fact.${fact}`)}
            options={answers}
            value={facts[fact]}
            onChange={answer => setFacts({ ...facts, [fact]: answer })}
          />
        ))}
    </>
  );
}
