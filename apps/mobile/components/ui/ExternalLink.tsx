import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { toast } from '@/services/feedback';
import { space } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, layout } from './Layout';
import { Touchable } from './Touchable';

interface ExternalLinkProps {
  label: string;
  url: string;
}

/** Opens a web address and shows its host. Anything else stays plain text. */
export function ExternalLink({ label, url }: ExternalLinkProps): ReactElement {
  const { t } = useTranslation();
  const host = /^https?:\/\/([^/?#]+)/i.exec(url)?.[1];
  const open = (): void =>
    void Linking.openURL(url).catch(() => toast(t('common.linkFailed')));
  return (
    <Touchable
      role="link"
      onPress={host ? open : undefined}
      style={[layout.row, styles.link]}
    >
      <Column fill>
        <AppText variant="label" tone={host ? 'accent' : 'text'}>
          {label}
        </AppText>
        <AppText variant="caption" tone="muted">
          {host ?? url}
        </AppText>
      </Column>
      {host ? <Icon name="open-in-new" size={18} tone="accent" /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { gap: space.sm } });
