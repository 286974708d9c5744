import type { ReactElement } from 'react';
import { usePalette } from '@/hooks/usePalette';
import { font, space } from '@/theme/tokens';
import { FIELD_HEIGHT } from './Field';
import type { MomentInputProps } from './MomentInput';

export function MomentInput({
  label,
  mode,
  value,
  onChange,
  min,
}: MomentInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={min}
      onChange={event => onChange(event.target.value)}
      style={{
        flex: 1,
        minWidth: 0,
        height: FIELD_HEIGHT,
        padding: `0 ${space.md}px`,
        border: 0,
        background: 'none',
        color: usePalette().text,
        font: `16px ${font.regular}`,
      }}
    />
  );
}
