import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteContext';

export interface BearingArrowProps {
  /** Clockwise from the nose. Without it a ring replaces the arrow. */
  relativeBearingDeg: number | null;
  size?: number;
}

export function BearingArrow({ relativeBearingDeg, size = 24 }: BearingArrowProps) {
  const palette = usePalette();
  const rotate = `${Math.round(relativeBearingDeg ?? 0)}deg`;
  return (
    <View aria-hidden testID="bearing-arrow" style={{ transform: [{ rotate }] }}>
      <Svg width={size} height={size} viewBox="-12 -12 24 24">
        {relativeBearingDeg === null ? (
          <Circle r={6} fill="none" stroke={palette.textSecondary} strokeWidth={2} />
        ) : (
          <Path d="M0 -11.5L7 -1.5H2.2V11H-2.2V-1.5H-7Z" fill={palette.textPrimary} />
        )}
      </Svg>
    </View>
  );
}
