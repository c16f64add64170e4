import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { SLIP_FULL_SCALE_G } from '../../estimation/airData/LoadMeter';
import { usePalette } from '../../theme/PaletteContext';
import { RADII } from '../../theme/tokens';
import { clampNumber } from '../../utils/numbers';
import { InstrumentFace } from './InstrumentFace';
import type { Rect } from './instrumentLayout';
import { buildCenteredStyle } from './instrumentStyles';
import { POSITION_RESOLUTION, useReading, type ReadingsSource } from './readings';

export interface SlipIndicatorProps {
  readings: ReadingsSource;
  rect: Rect;
  scale: number;
}

export function SlipIndicator({ readings, rect, scale }: SlipIndicatorProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, height } = rect;
  const diameter = height - 5 * scale;
  const travel = (width - height) / 2;
  const offset = useReading(readings, 'slipG', POSITION_RESOLUTION, travel / SLIP_FULL_SCALE_G);
  const movementStyle = useAnimatedStyle(() => ({
    opacity: offset.get() === null ? 0 : 1,
    transform: [{ translateX: clampNumber(offset.get() ?? 0, -travel, travel) }],
  }));
  const markOffset = diameter / 2 + 2.5 * scale;

  return (
    <InstrumentFace rect={rect} borderRadius={RADII.pill}>
      <View accessible role="img" aria-label={t('panel.labels.slip')}>
        <Svg width={width} height={height}>
          <Path
            d={`M${width / 2 - markOffset} 0v${height}M${width / 2 + markOffset} 0v${height}`}
            stroke={palette.textSecondary}
            strokeWidth={1.5 * scale}
          />
        </Svg>
      </View>
      <Animated.View
        testID="slip-ball"
        style={[
          buildCenteredStyle(width / 2, height / 2, diameter, diameter),
          { borderRadius: diameter / 2, backgroundColor: palette.textPrimary },
          movementStyle,
        ]}
      />
    </InstrumentFace>
  );
}
