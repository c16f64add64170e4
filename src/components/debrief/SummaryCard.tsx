import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSettings, useUnitSet } from '../../hooks/useRuntime';
import { PLOT_QUANTITIES, type PlotQuantity } from '../../recording/debrief/FlightAnalyzer';
import { findPeak, type Debrief } from '../../recording/debrief/loadDebrief';
import type { ReplayController } from '../../recording/debrief/ReplayController';
import { getDurationMs, type Recording } from '../../recording/recording';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { formatStartDay, formatStartTime } from '../recordings/recordingDates';
import { StopReasonBadge } from '../recordings/RecordingOutcome';
import { formatDuration } from '../recordings/recordingText';
import { Touchable } from '../Touchable';
import { formatDistance, formatQuantity } from './debriefText';

/** The figures are large already, and must stay on one line with their unit. */
const MAXIMUM_VALUE_FONT_SCALE = 1.1;

export interface SummaryCardProps {
  recording: Recording;
  debrief: Debrief;
  replay: ReplayController;
  columnCount: number;
  style?: StyleProp<ViewStyle>;
}

/** The flight's figures. A tap on a peak moves the replay to it. */
export function SummaryCard({ recording, debrief, replay, columnCount, style }: SummaryCardProps) {
  const { t } = useTranslation();
  const units = useUnitSet();
  const clockMode = useSettings((settings) => settings.clockMode);
  const cellStyle = [styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` as const }];
  const start = `${formatStartDay(recording, clockMode)} · ${formatStartTime(recording, clockMode)}`;

  const renderPeak = (quantity: PlotQuantity) => {
    const series = debrief.series[quantity];
    const peak = quantity === 'altitude' ? series.maximum : findPeak(series);
    // The recorder measures the peak G at the full sensor rate.
    const value = (quantity === 'gLoad' ? recording.peakG : null) ?? peak?.value ?? null;
    const figure = {
      name: t(`debrief.summary.${quantity}`),
      value: formatQuantity(quantity, value, units),
    };
    return peak === null ? (
      <View key={quantity} accessible style={cellStyle}>
        <Figure {...figure} />
      </View>
    ) : (
      <Touchable
        key={quantity}
        aria-label={t('debrief.summary.figureLabel', figure)}
        accessibilityHint={t('debrief.summary.seekHint')}
        onPress={() => replay.seekTo(peak.timeMs)}
        style={cellStyle}
      >
        <Figure {...figure} isSeekable />
      </Touchable>
    );
  };

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <AppText variant="caption" color="textSecondary">
          {start}
        </AppText>
        <StopReasonBadge recording={recording} />
      </View>
      <View style={styles.grid}>
        <View accessible style={cellStyle}>
          <Figure
            name={t('debrief.summary.duration')}
            value={formatDuration(getDurationMs(recording) ?? debrief.log.durationMs)}
          />
        </View>
        <View accessible style={cellStyle}>
          <Figure
            name={t('debrief.summary.distance')}
            value={formatDistance(debrief.track.distanceM, units)}
          />
        </View>
        {PLOT_QUANTITIES.map(renderPeak)}
      </View>
    </Card>
  );
}

function Figure({
  name,
  value,
  isSeekable,
}: {
  name: string;
  value: string;
  isSeekable?: boolean;
}) {
  return (
    <>
      <AppText variant="sectionLabel" color="textSecondary">
        {name}
      </AppText>
      <View style={styles.valueLine}>
        <AppText
          variant="number"
          maxFontSizeMultiplier={MAXIMUM_VALUE_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </AppText>
        {isSeekable && <Icon name="play-circle-outline" size={17} color="textSecondary" />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10, paddingBottom: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  grid: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-evenly' },
  cell: { paddingVertical: 4, paddingRight: 6 },
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1, fontSize: 23 },
});
