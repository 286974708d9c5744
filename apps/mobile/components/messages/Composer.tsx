import {
  isBlank,
  MAX_MESSAGE_LENGTH,
  messageLength,
} from '@trayecto/domain/messages/message';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { Input } from '@/components/fields/TextField';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePalette } from '@/hooks/usePalette';
import { useDraft, useSender } from '@/hooks/useUnsent';
import { saveDraft } from '@/services/unsent';
import { space, TOUCH_TARGET } from '@/theme/tokens';
import { formatCount } from '@/utils/format';

const LINE = 22;
const PADDING = (TOUCH_TARGET - LINE) / 2;
/** Past this the box scrolls, so that it never pushes itself under the keyboard. */
const MAX_LINES = 5;
const COUNT_FROM = MAX_MESSAGE_LENGTH - 100;

export function Composer({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isOnline = useIsOnline();
  const box = useRef<TextInput>(null);
  const draft = useDraft(id);
  const { send } = useSender(id);
  // Counted, not cut: a long paste keeps its end until the teacher trims it.
  const length = messageLength(draft);
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = isOnline && !isTooLong && !isBlank(draft);

  function submit(): void {
    send(draft);
    saveDraft(id, '');
    box.current?.focus();
  }

  return (
    <>
      {!isOnline && (
        <AppText variant="caption" tone="warning">
          {t('messages.offline')}
        </AppText>
      )}
      {length >= COUNT_FROM && (
        <AppText
          variant="caption"
          tone={isTooLong ? 'danger' : 'muted'}
          role={isTooLong ? 'alert' : undefined}
        >
          {t(isTooLong ? 'messages.tooLong' : 'messages.length', {
            length: formatCount(length),
            max: formatCount(MAX_MESSAGE_LENGTH),
          })}
        </AppText>
      )}
      <Row style={styles.row}>
        <Input
          ref={box}
          label={t('messages.box')}
          placeholder={t('messages.boxPlaceholder')}
          value={draft}
          onChange={text => saveDraft(id, text)}
          multiline
          {...Platform.select({ web: { rows: 1 } })}
          style={[
            styles.box,
            { backgroundColor: palette.raised, outlineColor: palette.primary },
          ]}
        />
        <Touchable
          aria-label={t('messages.send')}
          onPress={submit}
          disabled={!canSend}
          style={[
            styles.send,
            { backgroundColor: canSend ? palette.primary : palette.raised },
          ]}
        >
          <Icon name="send" size={20} tone={canSend ? 'onPrimary' : 'muted'} />
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', marginHorizontal: -space.xs },
  box: {
    minHeight: TOUCH_TARGET,
    maxHeight: MAX_LINES * LINE + 2 * PADDING,
    paddingHorizontal: space.lg,
    paddingTop: PADDING,
    paddingBottom: PADDING,
    borderRadius: TOUCH_TARGET / 2,
    lineHeight: LINE,
    ...Platform.select({ web: { fieldSizing: 'content' } as object }),
  },
  send: {
    width: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
