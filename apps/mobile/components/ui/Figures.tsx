import type { ReactElement } from 'react';
import { AppText, type TextTone } from './AppText';
import { Touchable } from './Touchable';

interface FigureProps {
  value: string;
  label: string;
  tone?: TextTone;
  onPress?: () => void;
}

/** A large number over its label. Two or three stand in an `EvenRow`. */
export function Figure({
  value,
  label,
  tone = 'accent',
  onPress,
}: FigureProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <AppText variant="figure" tone={tone} center>
        {value}
      </AppText>
      <AppText
        variant="caption"
        tone={tone === 'onPrimary' ? tone : 'muted'}
        center
      >
        {label}
      </AppText>
    </Touchable>
  );
}
