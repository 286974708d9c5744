import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAuthOptions } from '@/hooks/useAuth';
import { usePalette } from '@/hooks/usePalette';
import { font, space } from '@/theme/tokens';
import { goBack } from '@/utils/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, layout, Row } from './Layout';

interface ScreenHeaderProps {
  title: string;
  hasBack: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  hasBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isPractice = useAuthOptions()?.localMode;
  return (
    <View style={{ paddingTop: top, backgroundColor: usePalette().surface }}>
      <Row gap="xs" style={[layout.column, styles.bar]}>
        {hasBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={goBack}
          />
        )}
        <Column fill style={!hasBack && styles.indented}>
          <AppText
            variant="title"
            role="heading"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          {isPractice && (
            <AppText variant="caption" tone="warning">
              {t('common.practiceMode')}
            </AppText>
          )}
        </Column>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, padding: space.xs },
  indented: { paddingLeft: space.md },
  title: { fontFamily: font.medium },
});
