import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteContext';
import { RADII } from '../../theme/tokens';
import { formatDirection, wrapDegrees360 } from '../../utils/angles';
import { InstrumentFace } from './InstrumentFace';
import type { Rect } from './instrumentLayout';
import { InstrumentText } from './InstrumentText';
import { POSITION_RESOLUTION, useReading, type ReadingsSource } from './readings';
import { Readout } from './Readout';
import { TapeLabels } from './TapeLabels';
import { HEADING_GRADUATION, TREND_DURATION_S } from './tapeScales';
import { TapeTicks } from './TapeTicks';
import { TrendBar } from './TrendBar';

const STANDARD_TURN_RATE_DEG_PER_S = 3;
/** Sizes at `scale` 1. */
const TURN_RATE_HEIGHT = 9;
const TICK_LENGTH = 9;
const DIGITS_WIDTH = 56;
const TAGS_WIDTH = 32;
export const HEADING_READOUT_WIDTH = DIGITS_WIDTH + TAGS_WIDTH;
const LABEL_WIDTH = 30;
const MINIMUM_POINTS_PER_DEG = 4;

export interface HeadingTapeProps {
  readings: ReadingsSource;
  /** The source and the reference, such as "TRK" and "MAG". */
  tags: readonly string[];
  /** The readout's accessible name. */
  label: string;
  rect: Rect;
  scale: number;
}

/** The heading tape, under a turn-rate bar that ends at the heading expected after 6 s. */
export function HeadingTape(props: HeadingTapeProps) {
  const { readings, tags, rect, scale } = props;
  const { t } = useTranslation();
  const unknownText = t('common.unknownValue');
  const cardinalLetters: string = t('panel.cardinalLetters');
  const { width, height } = rect;
  const centerX = width / 2;
  const pointsPerDeg = Math.max(
    width / HEADING_GRADUATION.visibleRange,
    MINIMUM_POINTS_PER_DEG * scale,
  );

  const headingDeg = useReading(readings, 'headingDeg', POSITION_RESOLUTION / pointsPerDeg);
  const text = useDerivedValue(() => {
    const currentDeg = headingDeg.get();
    return currentDeg === null ? unknownText : formatDirection(currentDeg);
  });
  const formatLabel = useCallback(
    (labelDeg: number) => {
      'worklet';
      return labelDeg % 90 === 0
        ? cardinalLetters.charAt(wrapDegrees360(labelDeg) / 90)
        : formatDirection(labelDeg);
    },
    [cardinalLetters],
  );

  const tickTop = TURN_RATE_HEIGHT * scale;
  const rowTop = tickTop + TICK_LENGTH * scale;
  const buildRowRect = (rowWidth: number): Rect => ({
    left: centerX - (rowWidth * scale) / 2,
    top: rowTop,
    width: rowWidth * scale,
    height: height - rowTop,
  });
  const readoutWidth = tags.length > 0 ? HEADING_READOUT_WIDTH : DIGITS_WIDTH;
  const edgeMargin = 6 * scale;
  const maximumOffset = centerX - (LABEL_WIDTH / 2) * scale;

  return (
    <InstrumentFace rect={rect} borderRadius={RADII.tile * scale}>
      <TurnRateBar readings={readings} width={width} pointsPerDeg={pointsPerDeg} scale={scale} />
      <TapeTicks
        value={headingDeg}
        graduation={HEADING_GRADUATION}
        pointsPerUnit={pointsPerDeg}
        window={{
          left: edgeMargin,
          top: tickTop + 2 * scale,
          width: width - 2 * edgeMargin,
          height: TICK_LENGTH * scale,
        }}
        center={centerX}
        edge="top"
        strokeWidth={1.5 * scale}
      />
      <TapeLabels
        testID="heading-label"
        value={headingDeg}
        graduation={HEADING_GRADUATION}
        pointsPerUnit={pointsPerDeg}
        isHorizontal
        labelRect={buildRowRect(LABEL_WIDTH)}
        minimumOffset={-maximumOffset}
        maximumOffset={maximumOffset}
        readoutOffset={((readoutWidth + LABEL_WIDTH) / 2 - 3) * scale}
        fontSize={15 * scale}
        textAlign="center"
        formatLabel={formatLabel}
      />
      <Readout
        testID="heading-readout"
        text={text}
        label={props.label}
        rect={buildRowRect(readoutWidth)}
        pointerEdge="top"
        fontSize={24 * scale}
        digitsWidth={DIGITS_WIDTH * scale}
        scale={scale}
      >
        <View testID="heading-tags" style={styles.tags}>
          {tags.map((tag) => (
            <InstrumentText key={tag} fontSize={11 * scale} style={{ lineHeight: 12 * scale }}>
              {tag}
            </InstrumentText>
          ))}
        </View>
      </Readout>
    </InstrumentFace>
  );
}

interface TurnRateBarProps {
  readings: ReadingsSource;
  width: number;
  pointsPerDeg: number;
  scale: number;
}

function TurnRateBar({ readings, width, pointsPerDeg, scale }: TurnRateBarProps) {
  const palette = usePalette();
  const pointsPerDegPerS = TREND_DURATION_S * pointsPerDeg;
  const length = useReading(readings, 'turnRateDegPerS', POSITION_RESOLUTION, pointsPerDegPerS);
  const height = TURN_RATE_HEIGHT * scale;
  const markPath = [-1, -0.5, 0.5, 1]
    .map((fraction) => {
      const x = width / 2 + fraction * STANDARD_TURN_RATE_DEG_PER_S * pointsPerDegPerS;
      return `M${x} 0v${height}`;
    })
    .join('');
  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={markPath} stroke={palette.textSecondary} strokeWidth={2.5 * scale} />
      </Svg>
      <TrendBar
        testID="turn-rate-bar"
        isHorizontal
        length={length}
        maximumLength={width / 2 - RADII.tile * scale}
        thickness={5 * scale}
        originX={width / 2}
        originY={height / 2}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flex: 1, justifyContent: 'center' },
});
