import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Call } from '@trayecto/domain/bulletins/call';
import type { NewsItem } from '@trayecto/domain/bulletins/news';
import { Headline } from '@/components/bulletins/Headline';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { space, TOUCH_TARGET } from '@/theme/tokens';
import { isCall } from '@/utils/bulletins';

interface DraftCardProps {
  draft: Call | NewsItem;
  isSelected: boolean;
  onToggle: () => void;
}

export function DraftCard({
  draft,
  isSelected,
  onToggle,
}: DraftCardProps): ReactElement {
  const { t } = useTranslation();
  const kind = isCall(draft) ? 'calls' : 'news';
  return (
    <Card>
      <Row gap="xs" style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={t('editor.select', { title: draft.title })}
          aria-checked={isSelected}
          onPress={onToggle}
          style={styles.box}
        >
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone="accent"
          />
        </Touchable>
        <Touchable
          onPress={() => router.push(`/editor/${kind}/${draft.id}`)}
          style={[layout.row, layout.fill]}
        >
          <Column fill>
            <Headline item={draft} />
          </Column>
          <Icon name="chevron-right" size={20} tone="muted" />
        </Touchable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -space.md },
  box: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
