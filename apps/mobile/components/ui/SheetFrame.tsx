import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { radius } from '@/theme/tokens';
import { layout } from './Layout';

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

// The library's own handle and background speak English to screen readers.
function Handle(props: BottomSheetHandleProps): ReactElement {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents="none" style={style} />;
}

export function SheetFrame({
  title,
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-modal
      style={StyleSheet.absoluteFill}
    >
      <GestureHandlerRootView style={layout.fill}>
        <BottomSheet
          accessible={false}
          accessibilityLabel={title}
          onClose={onClose}
          enablePanDownToClose
          topInset={top}
          backdropComponent={Backdrop}
          handleComponent={Handle}
          backgroundComponent={Background}
          backgroundStyle={{
            backgroundColor: palette.background,
            borderRadius: radius.hero,
          }}
          handleIndicatorStyle={{ backgroundColor: palette.outline }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </KeyboardAvoidingView>
  );
}
