import { Text, type TextProps } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { buildTextStyle } from './instrumentStyles';

export interface InstrumentTextProps extends TextProps {
  fontSize: number;
  color?: keyof Palette;
}

/** Text of fixed geometry: it ignores the system font scale. */
export function InstrumentText({
  fontSize,
  color = 'textPrimary',
  style,
  ...textProps
}: InstrumentTextProps) {
  const palette = usePalette();
  return (
    <Text
      allowFontScaling={false}
      selectable={false}
      {...textProps}
      style={[buildTextStyle(fontSize, palette[color]), style]}
    />
  );
}
