import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Eligibility, Verdict } from '@trayecto/domain/swaps/eligibility';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useOwnOffer } from '@/hooks/useSwaps';
import type { Tone } from '@/theme/palette';

const LOOKS: Record<Verdict, { icon: IconName; tone: Tone }> = {
  met: { icon: 'check-circle', tone: 'success' },
  not_met: { icon: 'close-circle', tone: 'danger' },
  unknown: { icon: 'help-circle-outline', tone: 'muted' },
};

/** What the teacher can do so that fewer verdicts are unknown. */
function NextStep(): ReactElement | null {
  const { t } = useTranslation();
  const mine = useOwnOffer().data;
  if (mine === undefined) return null;
  if (!mine?.facts || mine.status !== 'active')
    return (
      <Block
        title={t('swaps.eligibility.optIn')}
        onPress={() => router.push(mine?.facts ? '/swaps/mine' : '/swaps/edit')}
      >
        {t('swaps.eligibility.optInMessage')}
      </Block>
    );
  if (mine.serviceYears !== null) return null;
  return (
    <Block
      title={t('swaps.eligibility.noHistory')}
      onPress={() => router.navigate('/career')}
    >
      {t('swaps.eligibility.noHistoryMessage')}
    </Block>
  );
}

export function EligibilityCard({
  postKind,
  source,
  conditions,
}: Eligibility): ReactElement {
  const { t } = useTranslation();
  return (
    <Card icon="scale-balance" title={t('swaps.eligibility.title')}>
      <NextStep />
      {conditions.map(({ condition, verdict }) => (
        <Row key={condition} gap="md" accessible>
          <Icon name={LOOKS[verdict].icon} tone={LOOKS[verdict].tone} />
          <Column fill>
            <AppText variant="small">
              {t(`swaps.eligibility.condition.${condition}`)}
            </AppText>
            <AppText variant="caption" tone={LOOKS[verdict].tone}>
              {t(`swaps.eligibility.verdict.${verdict}`)}
            </AppText>
          </Column>
        </Row>
      ))}
      <AppText variant="caption" tone="muted">
        {t('swaps.eligibility.source', { source })}{' '}
        {t(`swaps.eligibility.caveat.${postKind}`)}
      </AppText>
    </Card>
  );
}
