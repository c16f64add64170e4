import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

/** A decorative icon: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
