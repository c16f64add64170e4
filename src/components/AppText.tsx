import { Text, type TextProps } from 'react-native';
import { usePalette } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';
import { MAXIMUM_FONT_SCALE, TEXT_STYLES } from '../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof Palette;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: palette[color] }, style]}
    />
  );
}
