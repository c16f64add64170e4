import type { TextStyle, ViewStyle } from 'react-native';
import type { Palette } from '../../theme/palettes';
import { TEXT_STYLES } from '../../theme/tokens';
import { clampNumber } from '../../utils/numbers';
import type { Rect } from './instrumentLayout';

/** Hexadecimal alpha at which the horizon shows through and secondary text keeps 4.5:1. */
const BACKDROP_ALPHA = 'E0';

/** The translucent fill of everything that lies on the horizon. */
export function buildBackdropStyle(palette: Palette, borderRadius: number): ViewStyle {
  return {
    backgroundColor: `${palette.background}${BACKDROP_ALPHA}`,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius,
  };
}

export function buildRectStyle(rect: Rect): ViewStyle {
  return { position: 'absolute', ...rect };
}

/** A view of `width` and `height` whose centre, and so its pivot, is at `x` and `y`. */
export function buildCenteredStyle(x: number, y: number, width: number, height: number) {
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height } as const;
}

export function buildTextStyle(fontSize: number, color: string): TextStyle {
  // Letter spacing also turns off the ligature that joins the dashes of an unknown value.
  const letterSpacing = fontSize * 0.01;
  return { ...TEXT_STYLES.number, fontSize, letterSpacing, color, includeFontPadding: false };
}

/** Opacity of an item that is `clearance` points from the limit at which it would be cut. */
export function computeFadeOpacity(clearance: number, fadeLength: number): number {
  'worklet';
  return clampNumber(clearance / fadeLength, 0, 1);
}
