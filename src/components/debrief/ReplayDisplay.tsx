import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReplayState, useReplayValue } from '../../hooks/useReplay';
import type { ReplayController, ReplayState } from '../../recording/debrief/ReplayController';
import type { ReplayStatus } from '../../recording/debrief/replayFrame';
import { getAltitudeM, getSpeedMPerS } from '../../recording/debrief/rowValues';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import { M_PER_S_PER_FPM } from '../../utils/units';
import type { AttitudeFailureText } from '../instruments/AttitudeFailure';
import { FlightInstruments } from '../instruments/FlightInstruments';
import { computeInstrumentLayout } from '../instruments/instrumentLayout';
import { UNKNOWN_READINGS, type InstrumentReadings } from '../instruments/readings';
import { MeasuredView, type Size } from './MeasuredView';
import { ReplayHeader } from './ReplayHeader';

const FRAME_WIDTH = 2;
const FAILURE_REASONS = [
  'noGyroData',
  'noAccelerometerData',
  'frozenSensor',
  'deviceMoved',
  'realigning',
] as const;

export interface ReplayDisplayProps {
  replay: ReplayController;
  startedAt: string;
  style: StyleProp<ViewStyle>;
}

/** The panel's instruments in a labelled frame, which the live panel never has. */
export function ReplayDisplay({ replay, startedAt, style }: ReplayDisplayProps) {
  const styles = usePaletteStyles(buildStyles);
  return (
    <View testID="replay-display" style={[styles.frame, style]}>
      <ReplayHeader replay={replay} startedAt={startedAt} />
      <MeasuredView style={styles.instruments}>
        {(size) => <ReplayInstruments replay={replay} size={size} />}
      </MeasuredView>
    </View>
  );
}

function ReplayInstruments({ replay, size }: { replay: ReplayController; size: Size }) {
  const { t } = useTranslation();
  const readings = useReplayValue(replay, selectReadings);
  const status = useReplayState(replay, ({ frame }) => frame.status);
  return (
    <FlightInstruments
      readings={readings}
      layout={computeInstrumentLayout(size)}
      speedKind={status.speedKind}
      altitudeSource={status.altitudeSource}
      headingSource={status.headingSource}
      headingReference={status.headingReference}
      failureText={getFailureText(status, t)}
    />
  );
}

function selectReadings({ frame: { row, status } }: ReplayState): InstrumentReadings {
  if (row === null) return UNKNOWN_READINGS;
  return {
    ...UNKNOWN_READINGS,
    rollDeg: row.rollDeg,
    pitchDeg: row.pitchDeg,
    speedMPerS: getSpeedMPerS(row),
    altitudeMslM: getAltitudeM(row, status.altitudeSource),
    verticalSpeedMPerS: row.vsFpm === null ? null : row.vsFpm * M_PER_S_PER_FPM,
    headingDeg: row.headingDeg,
    slipG: row.slipG,
    gLoad: row.gLoad,
  };
}

/** Worded in the past, so that it is not taken for a failure of the live panel. */
function getFailureText(status: ReplayStatus, t: TFunction): AttitudeFailureText {
  if (status.attitude === 'gap') {
    return { title: t('debrief.replay.gap.title'), cause: t('debrief.replay.gap.cause') };
  }
  const reason = FAILURE_REASONS.find((candidate) => candidate === status.attitudeReason);
  return {
    title: t('debrief.replay.noAttitude'),
    cause: reason && t(`debrief.replay.failureCauses.${reason}`),
  };
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    frame: {
      borderWidth: FRAME_WIDTH,
      borderColor: palette.textSecondary,
      borderRadius: RADII.card,
      backgroundColor: palette.surface,
      overflow: 'hidden',
    },
    instruments: { flex: 1 },
  });
}
