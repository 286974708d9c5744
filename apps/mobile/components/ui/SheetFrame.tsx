import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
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
          backgroundStyle={{ backgroundColor: palette.background }}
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
