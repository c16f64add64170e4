import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { usePaletteStyles } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';
import { RADII } from '../theme/tokens';

export type CardProps = ViewProps;

export function Card({ style, ...viewProps }: CardProps) {
  const styles = usePaletteStyles(buildStyles);
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** The dark fill and hairline border of cards, pills and sheets. */
export function buildSurfaceStyle(palette: Palette, borderRadius: number): ViewStyle {
  return {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius,
  };
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    card: { ...buildSurfaceStyle(palette, RADII.card), paddingHorizontal: 16, paddingVertical: 12 },
  });
}
