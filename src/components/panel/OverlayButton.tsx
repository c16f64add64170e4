import { Pressable } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import type { Rect } from '../instruments/instrumentLayout';
import { buildRectStyle } from '../instruments/instrumentStyles';

export interface OverlayButtonProps {
  rect: Rect;
  borderRadius: number;
  label: string;
  onPress: () => void;
}

/** A transparent button over an instrument. It shows an outline while pressed. */
export function OverlayButton({ rect, borderRadius, label, onPress }: OverlayButtonProps) {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        buildRectStyle(rect),
        pressed && buildPressedStyle(palette, borderRadius),
      ]}
    />
  );
}

export function buildPressedStyle(palette: Palette, borderRadius: number) {
  return {
    backgroundColor: palette.border,
    borderColor: palette.textSecondary,
    borderWidth: 2,
    borderRadius,
  };
}
