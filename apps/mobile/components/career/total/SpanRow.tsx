import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CountedSpan } from '@trayecto/domain/career/explanation';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Icon } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Layout';
import { space } from '@/theme/tokens';
import { formatDays, formatSpan } from '@/utils/careerText';

interface SpanRowProps {
  span: CountedSpan;
  /** The time without service that came before it. */
  gap: CountedSpan | undefined;
}

export function SpanRow({ span, gap }: SpanRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Block>
        <Row accessible>
          <AppText variant="small" style={layout.fill}>
            {formatSpan(span)}
          </AppText>
          <AppText variant="strong" tone="accent">
            {formatDays(span.days)}
          </AppText>
        </Row>
      </Block>
      {gap && (
        <Row accessible style={styles.gap}>
          <Icon name="dots-vertical" size={20} tone="muted" />
          <Column fill>
            <AppText variant="label" tone="muted">
              {t('career.explanation.gap', { days: formatDays(gap.days) })}
            </AppText>
            <AppText variant="caption" tone="muted">
              {formatSpan(gap)}
            </AppText>
          </Column>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ gap: { padding: space.sm } });
