import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, layout } from '@/components/ui/Layout';
import { useShowFault } from '@/components/ui/Scroller';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/theme/tokens';
import type { FieldProps } from './Field';
import { FieldError } from './FieldError';

interface CheckFieldProps extends FieldProps {
  value: boolean | null | undefined;
  onChange: (value: boolean) => void;
}

export function CheckField({
  label,
  hint,
  error,
  value,
  onChange,
}: CheckFieldProps): ReactElement {
  return (
    <Column ref={useShowFault(Boolean(error))} gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        style={[layout.row, styles.row]}
      >
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={error ? 'danger' : 'accent'}
        />
        <Column fill>
          <AppText variant="small">{label}</AppText>
          {hint ? (
            <AppText variant="caption" tone="muted">
              {hint}
            </AppText>
          ) : null}
        </Column>
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { gap: space.md } });
