import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { RADII } from '../../theme/tokens';
import { InstrumentFace } from './InstrumentFace';
import type { Rect } from './instrumentLayout';
import { InstrumentText } from './InstrumentText';
import { POSITION_RESOLUTION, roundToStep, useReading, type ReadingsSource } from './readings';
import { Readout } from './Readout';
import { TapeLabels } from './TapeLabels';
import { TREND_DURATION_S, type VerticalTapeScale } from './tapeScales';
import { TapeTicks } from './TapeTicks';
import { TrendBar } from './TrendBar';

/** Sizes at `scale` 1. */
const HEADER_HEIGHT = 24;
const FOOTER_HEIGHT = 34;
const READOUT_HEIGHT = 36;
const TICK_LENGTH = 11;
const LABEL_HEIGHT = 20;
/** Half the height of a label's digits. */
const LABEL_CLEARANCE = 6;

const QUANTITIES = {
  speed: { value: 'speedMPerS', rate: 'accelerationMPerS2', edge: 'right', fontSize: 27 },
  altitude: { value: 'altitudeMslM', rate: 'verticalSpeedMPerS', edge: 'left', fontSize: 23 },
} as const;

/** A setting that affects the tape's value. */
export interface TapeFooter {
  readonly caption: string;
  readonly value: string;
}

export interface VerticalTapeProps {
  quantity: keyof typeof QUANTITIES;
  readings: ReadingsSource;
  siPerUnit: number;
  tapeScale: VerticalTapeScale;
  /** What the tape measures, such as "AS" or "BARO". */
  sourceTag: string;
  unitSymbol: string;
  /** The readout's accessible name. */
  label: string;
  footer?: TapeFooter;
  rect: Rect;
  scale: number;
}

function formatLabel(labelValue: number): string {
  'worklet';
  return String(labelValue);
}

/** The speed tape or the altitude tape. */
export function VerticalTape(props: VerticalTapeProps) {
  const { quantity, readings, siPerUnit, tapeScale, footer, rect, scale } = props;
  const { edge, fontSize, ...readingNames } = QUANTITIES[quantity];
  const { readoutStep } = tapeScale;
  const unknownText = useTranslation().t('common.unknownValue');

  const centerY = rect.height / 2;
  const top = HEADER_HEIGHT * scale;
  const bottom = rect.height - (footer ? FOOTER_HEIGHT : RADII.tile - 4) * scale;
  const pointsPerUnit = (rect.height - 2 * top) / tapeScale.visibleRange;
  const tickLength = TICK_LENGTH * scale;
  const labelIndent = tickLength + 5 * scale;
  const getLeft = (indent: number, width: number) =>
    edge === 'left' ? indent : rect.width - indent - width;
  const buildCenterRect = (indent: number, height: number): Rect => {
    const width = rect.width - indent;
    return { left: getLeft(indent, width), top: centerY - height / 2, width, height };
  };

  const value = useReading(
    readings,
    readingNames.value,
    POSITION_RESOLUTION / pointsPerUnit,
    1 / siPerUnit,
  );
  const trendLength = useReading(
    readings,
    readingNames.rate,
    POSITION_RESOLUTION,
    (TREND_DURATION_S * pointsPerUnit) / siPerUnit,
  );
  const text = useDerivedValue(() => {
    const currentValue = value.get();
    return currentValue === null ? unknownText : String(roundToStep(currentValue, readoutStep));
  });

  return (
    <InstrumentFace rect={rect} borderRadius={RADII.tile * scale}>
      <View style={[styles.header, { height: top, gap: 4 * scale }]}>
        <InstrumentText testID={`${quantity}-source`} fontSize={13 * scale}>
          {props.sourceTag}
        </InstrumentText>
        <InstrumentText testID={`${quantity}-unit`} fontSize={12 * scale} color="textSecondary">
          {props.unitSymbol}
        </InstrumentText>
      </View>
      <TapeTicks
        value={value}
        graduation={tapeScale}
        pointsPerUnit={pointsPerUnit}
        window={{ left: getLeft(0, tickLength), top, width: tickLength, height: bottom - top }}
        center={centerY}
        edge={edge}
        strokeWidth={1.5 * scale}
      />
      <TapeLabels
        testID={`${quantity}-label`}
        value={value}
        graduation={tapeScale}
        pointsPerUnit={pointsPerUnit}
        isHorizontal={false}
        labelRect={buildCenterRect(labelIndent, LABEL_HEIGHT * scale)}
        minimumOffset={top + LABEL_CLEARANCE * scale - centerY}
        maximumOffset={bottom - LABEL_CLEARANCE * scale - centerY}
        readoutOffset={(READOUT_HEIGHT / 2 + LABEL_CLEARANCE) * scale}
        fontSize={17 * scale}
        textAlign={edge}
        formatLabel={formatLabel}
      />
      <TrendBar
        testID={`${quantity}-trend`}
        length={trendLength}
        maximumLength={centerY - FOOTER_HEIGHT * scale}
        thickness={5 * scale}
        originX={getLeft(4.5 * scale, 0)}
        originY={centerY}
      />
      <Readout
        testID={`${quantity}-readout`}
        text={text}
        label={props.label}
        rect={buildCenterRect(9 * scale, READOUT_HEIGHT * scale)}
        pointerEdge={edge}
        fontSize={fontSize * scale}
        scale={scale}
      />
      {footer && (
        <View style={[styles.footer, { height: FOOTER_HEIGHT * scale }]}>
          <InstrumentText fontSize={10 * scale} color="textSecondary">
            {footer.caption}
          </InstrumentText>
          <InstrumentText testID={`${quantity}-footer`} fontSize={13 * scale}>
            {footer.value}
          </InstrumentText>
        </View>
      )}
    </InstrumentFace>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
