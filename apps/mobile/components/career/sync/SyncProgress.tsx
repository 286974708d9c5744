import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { syncStageSchema, type SyncStage } from '@trayecto/domain/career/sync';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePalette } from '@/hooks/usePalette';
import { space } from '@/theme/tokens';

const STAGES = syncStageSchema.options;

/** The stages that the server reports, none of them run off a timer. */
export function SyncProgress({ stage }: { stage: SyncStage }): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const isOnline = useIsOnline();
  const reached = STAGES.indexOf(stage);
  return (
    <>
      <Card icon="sync" title={t('career.sync.status.running')}>
        {STAGES.map((each, index) => {
          const state =
            index === reached
              ? 'current'
              : index < reached
                ? 'done'
                : 'waiting';
          const name = t(`career.sync.stage.${each}`);
          return (
            <Row
              key={each}
              gap="md"
              accessible
              role="status"
              aria-live="polite"
              aria-label={`${name}: ${t(`career.sync.stageState.${state}`)}`}
              style={styles.stage}
            >
              {state === 'current' ? (
                <ActivityIndicator
                  color={accent}
                  aria-hidden
                  style={styles.spinner}
                />
              ) : state === 'done' ? (
                <Icon name="check-circle" tone="success" />
              ) : (
                <Icon name="circle-outline" tone="muted" />
              )}
              <AppText
                variant={state === 'current' ? 'strong' : 'body'}
                tone={state === 'waiting' ? 'muted' : 'text'}
                style={layout.fill}
              >
                {name}
              </AppText>
            </Row>
          );
        })}
      </Card>
      {isOnline ? (
        <AppText variant="small" tone="muted" center>
          {t('career.sync.runningHint')}
        </AppText>
      ) : (
        <Block
          tone="warning"
          icon="cloud-off-outline"
          title={t('career.sync.lost')}
        >
          {t('career.sync.lostHint')}
        </Block>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { minHeight: space.xxl },
  spinner: { width: space.xl },
});
