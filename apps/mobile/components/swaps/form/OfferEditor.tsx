import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MAX_OFFER_NOTE_LENGTH,
  offerFormSchema,
} from '@trayecto/domain/swaps/offer';
import { MunicipalityField } from '@/components/fields/MunicipalityField';
import { TextField } from '@/components/fields/TextField';
import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSaveOffer } from '@/hooks/useSwaps';
import { toast } from '@/services/feedback';
import { space } from '@/theme/tokens';
import { goBack } from '@/utils/navigation';
import type { OfferDraft } from '@/utils/offerDraft';
import { DesiredProvincesField } from './DesiredProvincesField';
import { FactsFields } from './FactsFields';
import { PostFields } from './PostFields';

function Section({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="title" role="heading" style={styles.section}>
      {children}
    </AppText>
  );
}

export function OfferEditor({
  draft,
  isNew,
}: {
  draft: OfferDraft;
  isNew: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(offerFormSchema, draft);
  const save = useSaveOffer();
  return (
    <FormScreen
      title={t(isNew ? 'swaps.form.newTitle' : 'swaps.mine.edit')}
      submitLabel={isNew ? t('swaps.form.publish') : undefined}
      form={form}
      onSubmit={form.handle(async input => {
        await save.submit(input);
        toast(t(isNew ? 'swaps.form.published' : 'swaps.form.saved'));
        goBack();
      })}
    >
      <Section>{t('swaps.form.post')}</Section>
      <PostFields form={form} townName={draft.municipalityName} />
      <Section>{t('swaps.form.destination')}</Section>
      <DesiredProvincesField
        home={form.values.province}
        {...form.field('desiredProvinces')}
      />
      <MunicipalityField
        label={t('swaps.form.wanted')}
        hint={t('swaps.form.wantedHint')}
        name={draft.wantedMunicipalityName}
        province={form.values.desiredProvinces[0]}
        {...form.field('wantedMunicipality')}
      />
      <TextField
        label={t('swaps.form.note')}
        hint={t('swaps.form.noteHint')}
        multiline
        maxLength={MAX_OFFER_NOTE_LENGTH}
        {...form.field('note')}
      />
      <Section>{t('swaps.form.requirements')}</Section>
      <FactsFields form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.sm } });
