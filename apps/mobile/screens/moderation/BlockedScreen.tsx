import { madridDay } from '@trayecto/domain/common/madrid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnblockButton } from '@/components/moderation/UnblockButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, layout, Row } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useBlockedTeachers } from '@/hooks/useBlocks';
import { formatDay } from '@/utils/format';

export default function BlockedScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('moderation.blockedTitle')} scroll={false}>
      <PagedList
        query={useBlockedTeachers()}
        keyOf={({ uid }) => uid}
        renderItem={teacher => (
          <Card>
            <Row wrap style={styles.row}>
              <Column style={layout.shrink}>
                <AppText variant="strong">{teacher.name}</AppText>
                <AppText variant="caption" tone="muted">
                  {t('moderation.blockedSince', {
                    day: formatDay(madridDay(new Date(teacher.createdAt))),
                  })}
                </AppText>
              </Column>
              <UnblockButton teacher={teacher} />
            </Row>
          </Card>
        )}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title={t('moderation.noBlocks')}
            message={t('moderation.noBlocksMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
