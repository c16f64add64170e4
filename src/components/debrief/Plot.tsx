import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useReplayValue } from '../../hooks/useReplay';
import { useUnitSet } from '../../hooks/useRuntime';
import { SPAN_KINDS, type PlotQuantity } from '../../recording/debrief/FlightAnalyzer';
import type { Debrief } from '../../recording/debrief/loadDebrief';
import { buildPlotGeometry, getValueAxis } from '../../recording/debrief/plotGeometry';
import type { ReplayController } from '../../recording/debrief/ReplayController';
import { getPlottedValue } from '../../recording/debrief/replayFrame';
import { usePalette } from '../../theme/PaletteContext';
import { clampNumber } from '../../utils/numbers';
import { AnimatedText } from '../instruments/AnimatedText';
import { InstrumentText } from '../instruments/InstrumentText';
import { formatQuantity, formatTick } from './debriefText';
import type { TimeAxis } from './Scrubber';
import { SpanBands } from './SpanBands';

const VERTICAL_MARGIN = 4;
const TICK_LABEL_HEIGHT = 12;
const TICK_LABEL_WIDTH = 36;

export interface PlotProps {
  quantity: PlotQuantity;
  debrief: Debrief;
  replay: ReplayController;
  axis: TimeAxis;
  timeTicksMs: readonly number[];
  height: number;
}

/** One quantity: its name and value at the cursor, then its ticks, then its line. */
export function Plot({ quantity, debrief, replay, axis, timeTicksMs, height }: PlotProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const units = useUnitSet();
  const series = debrief.series[quantity];
  const { durationMs } = debrief.log;
  const { left, width } = axis;
  const areaHeight = height - 2 * VERTICAL_MARGIN;
  const { linePath, areaPath, ticks } = useMemo(() => {
    const box = { width, height: areaHeight, durationMs };
    return buildPlotGeometry(series, getValueAxis(quantity, units), box);
  }, [series, quantity, units, width, areaHeight, durationMs]);
  const valueText = useReplayValue(replay, ({ frame }) =>
    formatQuantity(quantity, getPlottedValue(frame, quantity), units),
  );

  const gridPath = [
    ...ticks.map(({ y }) => `M0 ${y}h${width}`),
    ...timeTicksMs.map((timeMs) => `M${(timeMs / durationMs) * width} 0v${areaHeight}`),
  ].join('');
  const captionWidth = left - TICK_LABEL_WIDTH;
  const isRoomy = captionWidth > 80;

  return (
    <View style={{ height }}>
      <View style={[styles.caption, { width: captionWidth }]}>
        <InstrumentText fontSize={isRoomy ? 13 : 11} color="textSecondary">
          {t(`debrief.plots.${quantity}`)}
        </InstrumentText>
        <AnimatedText
          text={valueText}
          fontSize={isRoomy ? 20 : 15}
          testID={`${quantity}-plot-value`}
          style={[styles.value, { width: captionWidth, height: isRoomy ? 26 : 20 }]}
        />
      </View>
      {ticks.map(({ value, y }) => (
        <InstrumentText
          key={value}
          fontSize={isRoomy ? 11 : 10}
          color="textSecondary"
          style={[styles.tickLabel, { left: captionWidth, top: getTickLabelTop(y, areaHeight) }]}
        >
          {formatTick(quantity, value)}
        </InstrumentText>
      ))}
      <Svg width={left + width + 2} height={height} style={styles.canvas}>
        <G transform={`translate(${left} ${VERTICAL_MARGIN})`}>
          <Rect width={width} height={areaHeight} fill={palette.background} />
          <Path d={gridPath} stroke={palette.border} strokeWidth={0.75} />
          {SPAN_KINDS.filter((kind) => kind === 'gap' || quantity === 'bank').map((kind) => (
            <SpanBands
              key={kind}
              kind={kind}
              spans={debrief.spans[kind]}
              durationMs={durationMs}
              width={width}
              height={areaHeight}
            />
          ))}
          <Path d={areaPath} fill={palette.textPrimary} fillOpacity={0.12} />
          <Path
            d={linePath}
            fill="none"
            stroke={palette.textPrimary}
            strokeWidth={1.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </G>
      </Svg>
      {series.maximum === null && (
        <View style={[styles.emptyNotice, { left, width }]}>
          <InstrumentText fontSize={12} color="textSecondary">
            {t('debrief.plots.noValues')}
          </InstrumentText>
        </View>
      )}
    </View>
  );
}

/** Keeps a label beside its own plot, so that it is not read as part of the next. */
function getTickLabelTop(tickY: number, areaHeight: number): number {
  const top = tickY - TICK_LABEL_HEIGHT / 2;
  return VERTICAL_MARGIN + clampNumber(top, -1, areaHeight - TICK_LABEL_HEIGHT + 1);
}

const styles = StyleSheet.create({
  caption: { flex: 1, justifyContent: 'center' },
  value: { textAlign: 'left' },
  tickLabel: {
    position: 'absolute',
    width: TICK_LABEL_WIDTH - 4,
    lineHeight: TICK_LABEL_HEIGHT,
    textAlign: 'right',
  },
  canvas: { position: 'absolute', left: 0, top: 0 },
  emptyNotice: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
