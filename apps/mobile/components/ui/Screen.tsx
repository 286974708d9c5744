import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { MAX_TEXT_SCALE, space } from '@/theme/tokens';
import { TextScaleLimit } from './AppText';
import { layout } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';
import { Scroller } from './Scroller';

export interface ScreenProps {
  title: string;
  /** A `tab` or a `first` screen has no way back; a `tab` sits on the tab bar. */
  kind?: 'pushed' | 'tab' | 'first';
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False when the content is a list, which scrolls and pads itself. */
  scroll?: boolean;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: header, offline banner, one column of content. */
export function Screen({
  title,
  kind = 'pushed',
  actions,
  onRefresh,
  scroll = true,
  footer,
  children,
}: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottom = kind === 'tab' ? 0 : insets.bottom;
  useRefreshOnReturn();

  return (
    <View
      style={[
        layout.fill,
        { backgroundColor: palette.background, paddingBottom: bottom },
      ]}
    >
      {/* Android draws edge to edge, so like iOS it does not resize for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <TextScaleLimit value={MAX_TEXT_SCALE.pinned}>
          <ScreenHeader
            title={title}
            hasBack={kind === 'pushed'}
            actions={actions}
          />
          <OfflineBanner />
        </TextScaleLimit>
        {scroll ? (
          <Scroller
            refreshControl={refreshControl}
            contentContainerStyle={[layout.column, styles.content]}
          >
            {children}
          </Scroller>
        ) : (
          <View style={[layout.fill, layout.column]}>{children}</View>
        )}
        {footer && (
          <View
            style={[
              layout.column,
              styles.footer,
              { borderTopColor: palette.divider },
            ]}
          >
            <TextScaleLimit value={MAX_TEXT_SCALE.pinned}>
              {footer}
            </TextScaleLimit>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, gap: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
