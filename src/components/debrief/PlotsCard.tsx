import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { PLOT_QUANTITIES, SPAN_KINDS } from '../../recording/debrief/FlightAnalyzer';
import type { Debrief } from '../../recording/debrief/loadDebrief';
import { getTimeTicksMs } from '../../recording/debrief/plotGeometry';
import type { ReplayController } from '../../recording/debrief/ReplayController';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { Card } from '../Card';
import { InstrumentText } from '../instruments/InstrumentText';
import { formatElapsedTime } from '../recordings/recordingText';
import { MeasuredView, type Size } from './MeasuredView';
import { Plot } from './Plot';
import { Scrubber } from './Scrubber';
import { SpanBands } from './SpanBands';

const TIME_LABEL_SIZE = { width: 56, height: 16 };
const RIGHT_MARGIN = 14;
const SWATCH_SIZE = { width: 16, height: 11 };

export interface PlotsCardProps {
  debrief: Debrief;
  replay: ReplayController;
  style: StyleProp<ViewStyle>;
}

/** The four plots on one time axis, which also scrubs the replay. */
export function PlotsCard({ debrief, replay, style }: PlotsCardProps) {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const shownKinds = SPAN_KINDS.filter((kind) => debrief.spans[kind].length > 0);
  return (
    <Card style={[styles.card, style]}>
      <MeasuredView style={styles.plots}>
        {(size) => <PlotStack debrief={debrief} replay={replay} size={size} />}
      </MeasuredView>
      {shownKinds.length > 0 && (
        <View style={styles.legend}>
          {shownKinds.map((kind) => (
            <View key={kind} style={styles.legendItem}>
              <Svg {...SWATCH_SIZE}>
                <SpanBands
                  kind={kind}
                  spans={[{ startMs: 0, endMs: 1 }]}
                  durationMs={1}
                  {...SWATCH_SIZE}
                />
              </Svg>
              <InstrumentText fontSize={12} color="textSecondary">
                {t(`debrief.plots.spans.${kind}`)}
              </InstrumentText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

function PlotStack({ debrief, replay, size }: Omit<PlotsCardProps, 'style'> & { size: Size }) {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const { durationMs } = debrief.log;
  const left = size.width > 600 ? 132 : 94;
  const axis = { left, width: size.width - left - RIGHT_MARGIN };
  const timeTicksMs = getTimeTicksMs(durationMs, Math.min(axis.width / 48, 12));
  const plotHeight = (size.height - TIME_LABEL_SIZE.height) / PLOT_QUANTITIES.length;
  return (
    <Scrubber
      replay={replay}
      axis={axis}
      label={t('debrief.plots.label')}
      cursorStyle={styles.cursor}
      testID="plots"
    >
      {PLOT_QUANTITIES.map((quantity) => (
        <Plot
          key={quantity}
          quantity={quantity}
          debrief={debrief}
          replay={replay}
          axis={axis}
          timeTicksMs={timeTicksMs}
          height={plotHeight}
        />
      ))}
      {timeTicksMs.map((timeMs) => (
        <InstrumentText
          key={timeMs}
          fontSize={11}
          color="textSecondary"
          style={[styles.timeLabel, { left: left + (timeMs / durationMs) * axis.width }]}
        >
          {formatElapsedTime(timeMs)}
        </InstrumentText>
      ))}
    </Scrubber>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    card: { paddingLeft: 12, paddingRight: 0, paddingVertical: 6, overflow: 'hidden' },
    plots: { flex: 1 },
    cursor: {
      top: 2,
      bottom: TIME_LABEL_SIZE.height + 2,
      width: 2,
      marginLeft: -1,
      borderRadius: 1,
      backgroundColor: palette.textPrimary,
    },
    timeLabel: {
      ...TIME_LABEL_SIZE,
      position: 'absolute',
      bottom: 0,
      marginLeft: -TIME_LABEL_SIZE.width / 2,
      textAlign: 'center',
    },
    legend: {
      flexDirection: 'row',
      justifyContent: 'flex-end',
      gap: 14,
      paddingRight: RIGHT_MARGIN,
      paddingVertical: 2,
    },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  });
}
