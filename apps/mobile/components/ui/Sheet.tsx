import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, layout, Row } from './Layout';
import { SheetFrame } from './SheetFrame';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Mounted only while open, and outside the navigator: use `router`, not its hooks. */
  children: ReactNode;
}

export function Sheet({
  title,
  isOpen,
  onClose,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  if (!isOpen) return null;
  return (
    <Portal>
      <SheetFrame title={title} onClose={onClose}>
        <Column gap="lg" style={[styles.content, { paddingBottom }]}>
          <Row>
            <AppText variant="title" role="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {children}
        </Column>
      </SheetFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg } });
