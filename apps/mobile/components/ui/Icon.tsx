import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { usePalette } from '@/hooks/usePalette';
import type { TextTone } from './AppText';
import type icons from './icons.generated.json';

/** Only these are bundled. After using a new one, run `npm run icons`. */
export type IconName = keyof typeof icons;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decoration: screen readers skip it, so its meaning must stand in words too. */
export function Icon({
  name,
  size = 24,
  tone = 'text',
}: IconProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />
  );
}
