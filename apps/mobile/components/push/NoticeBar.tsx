import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/usePalette';
import {
  dismissNotice,
  tapNotice,
  usePageNotices,
} from '@/services/push/pageTray';
import { space } from '@/theme/tokens';

/** The newest notice, in a browser. It sits above the screen, so it hides nothing. */
export function NoticeBar(): ReactElement | null {
  const { t } = useTranslation();
  const backgroundColor = usePalette().primary;
  const notice = usePageNotices(({ notices }) => notices[0]);
  if (!notice) return null;
  return (
    <View role="status" style={{ backgroundColor }}>
      <Row gap="xs" style={layout.column}>
        <Touchable
          onPress={() => tapNotice(notice)}
          style={[layout.row, layout.fill, styles.notice]}
        >
          <Icon name="bell" tone="onPrimary" />
          <Column fill>
            <AppText variant="strong" tone="onPrimary">
              {notice.title}
            </AppText>
            <AppText variant="small" tone="onPrimary" numberOfLines={2}>
              {notice.body}
            </AppText>
          </Column>
        </Touchable>
        <IconButton
          icon="close"
          tone="onPrimary"
          label={t('push.dismiss')}
          onPress={() => dismissNotice(notice)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.md, paddingLeft: space.lg, paddingVertical: space.sm },
});
