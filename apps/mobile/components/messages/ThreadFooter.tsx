import type { Conversation } from '@trayecto/domain/messages/conversation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnblockButton } from '@/components/moderation/UnblockButton';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/theme/tokens';
import { Composer } from './Composer';

/** The box, or why there is none. */
export function ThreadFooter({
  conversation: { id, state, other },
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const { uid, name } = other;
  if (state === 'open') return <Composer id={id} />;
  return (
    <>
      <AppText variant="small" tone="muted" center style={styles.reason}>
        {t(`messages.closed.${state}`, { name })}
      </AppText>
      {state === 'blocked_by_me' && uid && (
        <UnblockButton teacher={{ uid, name }} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ reason: { paddingVertical: space.xs } });
