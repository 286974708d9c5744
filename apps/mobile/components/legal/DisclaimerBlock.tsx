import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { useLegalText } from '@/hooks/useLegalText';
import { Button } from '@/components/ui/Button';

/** The disclaimer itself, with or without a way to the full page. */
export function DisclaimerBlock({
  isLinked,
}: {
  isLinked: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { title, text } = useLegalText();
  return (
    <Block title={title}>
      <AppText variant="small">{text}</AppText>
      {isLinked && (
        <Button
          kind="text"
          label={t('legal.readAll')}
          onPress={() => router.push('/legal')}
        />
      )}
    </Block>
  );
}
