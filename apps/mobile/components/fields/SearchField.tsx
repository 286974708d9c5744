import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { usePalette } from '@/hooks/usePalette';
import { space } from '@/theme/tokens';
import { FIELD_HEIGHT } from './Field';
import { Input, type InputProps } from './TextField';

export function SearchField(props: InputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      gap="xs"
      style={[styles.box, { backgroundColor: usePalette().surface }]}
    >
      <Icon name="magnify" tone="muted" />
      <Input
        placeholder={props.label}
        inputMode="search"
        autoCorrect={false}
        maxLength={100}
        {...props}
      />
      {props.value ? (
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.clear')}
          onPress={() => props.onChange('')}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: space.md, borderRadius: FIELD_HEIGHT / 2 },
});
