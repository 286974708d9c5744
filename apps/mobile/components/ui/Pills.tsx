import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { space, TOUCH_TARGET } from '@/theme/tokens';
import { AppText } from './AppText';
import { layout, Row } from './Layout';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface PillProps {
  label: string;
  role: 'radio' | 'checkbox';
  isOn: boolean;
  onPress: () => void;
}

export function Pill({ label, role, isOn, onPress }: PillProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role={role}
      aria-checked={isOn}
      onPress={onPress}
      style={[
        styles.pill,
        isOn
          ? { backgroundColor: palette.primary, borderColor: palette.primary }
          : { borderColor: palette.outline },
      ]}
    >
      <AppText variant="label" tone={isOn ? 'onPrimary' : 'accent'} center>
        {label}
      </AppText>
    </Touchable>
  );
}

interface PillsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Wraps onto more lines, as in a form. Otherwise the row scrolls sideways. */
  wrap?: boolean;
}

/** One choice among a few. */
export function Pills<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: PillsProps<Value>): ReactElement {
  const pills = (
    <Row role="radiogroup" aria-label={label} style={wrap && layout.wrap}>
      {options.map(option => (
        <Pill
          key={option.label}
          role="radio"
          label={option.label}
          isOn={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (wrap) return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {pills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
  },
  // The row runs to the edges of the screen, past its parent's padding.
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  scrolled: { paddingHorizontal: space.lg },
});
