import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SwapOffer } from '@trayecto/domain/swaps/offer';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useContact } from '@/hooks/useConversations';
import { usePalette } from '@/hooks/usePalette';
import { space } from '@/theme/tokens';
import { placeOf } from '@/utils/swapText';

interface ChainMoveProps {
  mover: SwapOffer;
  /** Whose post the mover takes. */
  holder: SwapOffer;
  /** The viewer's own offer. */
  ownId: string | undefined;
}

/** One step of a chain, joined to the next by an arrow. */
export function ChainMove({
  mover,
  holder,
  ownId,
}: ChainMoveProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const contact = useContact();
  const [isMine, isLast] = [mover.id === ownId, holder.id === ownId];
  const name = mover.firstName;
  return (
    <Row gap="md" style={styles.move}>
      <Column style={styles.rail}>
        <Avatar name={name} size={36} />
        <View style={[styles.line, { backgroundColor: palette.muted }]} />
        <Icon
          name={isLast ? 'arrow-u-down-left' : 'arrow-down'}
          size={18}
          tone="muted"
        />
      </Column>
      <Touchable
        style={styles.text}
        onPress={isMine ? undefined : () => router.push(`/swaps/${mover.id}`)}
      >
        <AppText variant="strong" tone={isMine ? 'accent' : 'text'}>
          {t(isMine ? 'swaps.chains.youMove' : 'swaps.chains.moves', {
            name,
            place: placeOf(holder),
          })}
        </AppText>
        <AppText variant="small" tone="muted" numberOfLines={2}>
          {isLast
            ? t('swaps.chains.toYours')
            : t('swaps.chains.toPostOf', {
                name: holder.firstName,
              })}
        </AppText>
      </Touchable>
      {!isMine && (
        <Column>
          <IconButton
            icon="message-text-outline"
            tone="accent"
            label={t('swaps.contact', { name })}
            disabled={contact.isPending}
            needsNetwork
            onPress={() =>
              contact.open({ contextType: 'swap', contextId: mover.id })
            }
          />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  move: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 1.5, marginBottom: -space.xs },
  text: { flex: 1, paddingBottom: space.md },
});
