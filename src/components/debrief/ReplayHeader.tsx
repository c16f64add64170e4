import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReplayState, useReplayValue } from '../../hooks/useReplay';
import { useSettings } from '../../hooks/useRuntime';
import type { ReplayController } from '../../recording/debrief/ReplayController';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { Icon } from '../Icon';
import { AnimatedText } from '../instruments/AnimatedText';
import { InstrumentText } from '../instruments/InstrumentText';

export interface ReplayHeaderProps {
  replay: ReplayController;
  startedAt: string;
}

/** The REPLAY label, the recorded time, and the recorded flags or else the state of the audio. */
export function ReplayHeader({ replay, startedAt }: ReplayHeaderProps) {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const clockMode = useSettings((settings) => settings.clockMode);
  const startTimeMs = Date.parse(startedAt);
  const timeText = useReplayValue(replay, ({ positionMs }) => {
    const date = new Date(startTimeMs + positionMs);
    return clockMode === 'utc'
      ? t('recordings.utcTime', { time: date.toISOString().slice(11, 19) })
      : format(date, 'HH:mm:ss');
  });
  const { isDegraded, isGpsLost, audioStatus } = useReplayState(replay, (state) => ({
    isDegraded: state.frame.status.attitude === 'degraded',
    isGpsLost: state.frame.status.isGpsLost,
    audioStatus: state.audioStatus,
  }));
  const flags = [
    ...(isDegraded ? [t('panel.flags.crossCheck')] : []),
    ...(isGpsLost ? [t('panel.flags.noGps')] : []),
  ];

  return (
    <View style={styles.header}>
      <View style={styles.label}>
        <InstrumentText fontSize={14} color="textOnFill" style={styles.labelText}>
          {t('debrief.replay.label')}
        </InstrumentText>
      </View>
      <AnimatedText
        text={timeText}
        label={t('debrief.replay.time')}
        fontSize={13}
        style={styles.time}
      />
      <View style={styles.status}>
        {flags.map((flag) => (
          <View key={flag} style={styles.flag}>
            <InstrumentText fontSize={11} color="textOnFill">
              {flag}
            </InstrumentText>
          </View>
        ))}
        {flags.length === 0 && (
          <>
            <Icon
              name={audioStatus === 'available' ? 'volume-medium' : 'volume-mute'}
              size={15}
              color="textSecondary"
            />
            <InstrumentText fontSize={12} color="textSecondary" numberOfLines={1}>
              {t(`debrief.replay.audio.${audioStatus}`)}
            </InstrumentText>
          </>
        )}
      </View>
    </View>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', height: 26, paddingRight: 8 },
    label: {
      alignSelf: 'stretch',
      justifyContent: 'center',
      paddingLeft: 12,
      paddingRight: 9,
      backgroundColor: palette.textSecondary,
    },
    labelText: { letterSpacing: 1 },
    time: { width: 84, height: 22, marginLeft: 7, textAlign: 'left' },
    status: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: 4,
    },
    flag: {
      paddingHorizontal: 6,
      paddingVertical: 2,
      borderRadius: 7,
      backgroundColor: palette.cautionFlag,
    },
  });
}
