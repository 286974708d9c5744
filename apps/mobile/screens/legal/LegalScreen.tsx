import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclaimerBlock } from '@/components/legal/DisclaimerBlock';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useLegalText } from '@/hooks/useLegalText';
import { formatInstant } from '@/utils/format';

export default function LegalScreen(): ReactElement {
  const { t } = useTranslation();
  const { version, sections } = useLegalText();
  const accepted = useAccount().data?.disclaimer;
  return (
    <Screen title={t('legal.title')}>
      <DisclaimerBlock isLinked={false} />
      <AppText variant="small" tone="muted">
        {t('legal.version', { version })}{' '}
        {accepted &&
          t('legal.acceptedAt', {
            version: accepted.version,
            when: formatInstant(accepted.acceptedAt),
          })}
      </AppText>
      {sections.map(({ id, title, paragraphs, links }) => (
        <Card key={id} title={title}>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} selectable>
              {paragraph}
            </AppText>
          ))}
          {links?.map(link => (
            <ExternalLink key={link.url} {...link} />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
