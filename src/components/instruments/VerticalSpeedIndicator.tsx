import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useUnitSet } from '../../hooks/useRuntime';
import { usePalette } from '../../theme/PaletteContext';
import { RADII } from '../../theme/tokens';
import { clampNumber } from '../../utils/numbers';
import { AnimatedText } from './AnimatedText';
import { InstrumentFace } from './InstrumentFace';
import type { Rect } from './instrumentLayout';
import { buildCenteredStyle, buildRectStyle, computeFadeOpacity } from './instrumentStyles';
import { InstrumentText } from './InstrumentText';
import { POSITION_RESOLUTION, useReading, type Reading, type ReadingsSource } from './readings';
import { VERTICAL_SPEED_SCALES } from './tapeScales';
import { TrendBar } from './TrendBar';

/** Sizes at `scale` 1. */
const HEADER_HEIGHT = 24;
const POINTER_HEIGHT = 22;
const POINTER_TIP_LENGTH = 7;
const TICK_FRACTIONS = [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1];

export interface VerticalSpeedIndicatorProps {
  readings: ReadingsSource;
  rect: Rect;
  scale: number;
}

/** Beyond full scale the pointer stops and its digits continue. */
export function VerticalSpeedIndicator({ readings, rect, scale }: VerticalSpeedIndicatorProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { id: unitId, siPerUnit } = useUnitSet().verticalSpeed;
  const { fullScale, labels, readoutStep, fractionDigitCount } = VERTICAL_SPEED_SCALES[unitId];
  const unknownText = t('common.unknownValue');
  const unitSymbol = t(`common.units.${unitId}`);
  const { width, height } = rect;
  const centerY = height / 2;
  const halfLength = centerY - (HEADER_HEIGHT + POINTER_HEIGHT / 2 + 1) * scale;

  const pointsPerMPerS = halfLength / fullScale / siPerUnit;
  const length = useReading(readings, 'verticalSpeedMPerS', POSITION_RESOLUTION, pointsPerMPerS);
  const roundedValue = useReading(readings, 'verticalSpeedMPerS', readoutStep, 1 / siPerUnit);
  const pointerOffset = useDerivedValue(() => {
    const currentLength = length.get();
    return currentLength === null ? null : -clampNumber(currentLength, -halfLength, halfLength);
  });
  const text = useDerivedValue(
    () => roundedValue.get()?.toFixed(fractionDigitCount) ?? unknownText,
  );
  const pointerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pointerOffset.get() ?? 0 }],
  }));

  const tickPath = TICK_FRACTIONS.map((fraction) => {
    const tickLength = (fraction % 0.5 === 0 ? 11 : 6) * scale;
    return `M0 ${centerY + fraction * halfLength}h${tickLength}`;
  }).join('');
  const pointerHeight = POINTER_HEIGHT * scale;
  const tipLength = POINTER_TIP_LENGTH * scale;

  return (
    <InstrumentFace rect={rect} borderRadius={RADII.tile * scale}>
      <InstrumentText
        fontSize={12 * scale}
        color="textSecondary"
        style={[styles.centered, { lineHeight: HEADER_HEIGHT * scale }]}
      >
        {unitSymbol}
      </InstrumentText>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={tickPath} stroke={palette.textSecondary} strokeWidth={1.5 * scale} />
      </Svg>
      {[-1, 1].flatMap((direction) =>
        labels.map((label, index) => (
          <ScaleLabel
            key={`${direction} ${label}`}
            text={label}
            offset={(direction * halfLength * (index + 1)) / labels.length}
            pointerOffset={pointerOffset}
            rect={rect}
            scale={scale}
          />
        )),
      )}
      <TrendBar
        testID="vertical-speed-bar"
        length={length}
        maximumLength={halfLength}
        thickness={4 * scale}
        originX={4 * scale}
        originY={centerY}
      />
      <Animated.View
        testID="vertical-speed-pointer"
        style={[buildCenteredStyle(width / 2, centerY, width, pointerHeight), pointerStyle]}
      >
        <Svg width={width} height={pointerHeight}>
          <Path
            d={`M0 ${pointerHeight / 2}L${tipLength} 0H${width}v${pointerHeight}H${tipLength}z`}
            fill={palette.textPrimary}
          />
        </Svg>
        <AnimatedText
          testID="vertical-speed-readout"
          text={text}
          label={t('panel.labels.verticalSpeed', { unit: unitSymbol })}
          fontSize={13 * scale}
          color="textOnFill"
          style={buildRectStyle({
            left: tipLength / 2,
            top: 0,
            width: width - tipLength / 2,
            height: pointerHeight,
          })}
        />
      </Animated.View>
    </InstrumentFace>
  );
}

interface ScaleLabelProps {
  text: string;
  /** Below the centre, in points. */
  offset: number;
  pointerOffset: Reading;
  rect: Rect;
  scale: number;
}

/** Fades out whole as the pointer reaches it. */
function ScaleLabel({ text, offset, pointerOffset, rect, scale }: ScaleLabelProps) {
  const fadeStyle = useAnimatedStyle(() => {
    const distance = Math.abs(offset - (pointerOffset.get() ?? offset));
    return { opacity: computeFadeOpacity(distance - (POINTER_HEIGHT / 2 + 5) * scale, 6 * scale) };
  });
  const size = 24 * scale;
  const positionStyle = buildCenteredStyle(rect.width * 0.58, rect.height / 2 + offset, size, size);
  return (
    <Animated.View aria-hidden style={[positionStyle, styles.label, fadeStyle]}>
      <InstrumentText fontSize={15 * scale} color="textSecondary">
        {text}
      </InstrumentText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  label: { alignItems: 'center', justifyContent: 'center' },
});
