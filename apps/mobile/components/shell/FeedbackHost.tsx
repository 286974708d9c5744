import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, Snackbar } from 'react-native-paper';
import { AppText, TextScaleLimit } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { layout, Row } from '@/components/ui/Layout';
import { usePalette } from '@/hooks/usePalette';
import { useFeedback } from '@/services/feedback';
import { MAX_TEXT_SCALE, radius, space } from '@/theme/tokens';

const TOAST_MS = 4000;

/** Draws what `confirm` and `toast` ask for, over any sheet that is open. */
export function FeedbackHost(): ReactElement | null {
  const { t } = useTranslation();
  const { surface } = usePalette();
  const { toast, question } = useFeedback();
  return (
    <>
      {question && (
        <Portal>
          <TextScaleLimit value={MAX_TEXT_SCALE.large}>
            <Modal
              overlayAccessibilityLabel={t('common.close')}
              visible
              onDismiss={() => question.answer(false)}
              style={styles.overlay}
              contentContainerStyle={[
                styles.dialog,
                { backgroundColor: surface },
              ]}
            >
              <View
                role="alertdialog"
                aria-label={question.title}
                style={layout.shrink}
              >
                <ScrollView contentContainerStyle={styles.content}>
                  <AppText variant="title" role="heading">
                    {question.title}
                  </AppText>
                  <AppText>{question.message}</AppText>
                </ScrollView>
                <Row wrap style={styles.actions}>
                  <Button
                    kind="text"
                    label={question.cancelLabel ?? t('common.cancel')}
                    onPress={() => question.answer(false)}
                  />
                  <Button
                    kind={question.destructive ? 'danger' : 'primary'}
                    label={question.confirmLabel}
                    onPress={() => question.answer(true)}
                  />
                </Row>
              </View>
            </Modal>
          </TextScaleLimit>
        </Portal>
      )}
      {toast && (
        <Portal key={toast}>
          <Snackbar
            visible
            duration={TOAST_MS}
            onDismiss={() => useFeedback.setState({ toast: null })}
            pointerEvents="none"
            style={styles.toast}
          >
            {toast}
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { padding: space.xl },
  dialog: {
    borderRadius: radius.hero,
    maxHeight: '100%',
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
  },
  content: { padding: space.xl, paddingBottom: 0, gap: space.lg },
  actions: { justifyContent: 'flex-end', padding: space.lg },
  // Clear of the tab bar and of a form's button.
  toast: { marginBottom: 72 },
});
