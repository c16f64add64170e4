import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReplayState, useReplayValue } from '../../hooks/useReplay';
import type { ReplayController } from '../../recording/debrief/ReplayController';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { buildSurfaceStyle } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { AnimatedText } from '../instruments/AnimatedText';
import { InstrumentText } from '../instruments/InstrumentText';
import { formatElapsedTime } from '../recordings/recordingText';
import { Touchable } from '../Touchable';
import { MeasuredView } from './MeasuredView';
import { Scrubber } from './Scrubber';

const RATES = [1, 2, 4, 16];
const SKIP_DURATION_S = 10;
const THUMB_SIZE = 16;
const TRACK_CENTER_Y = 15;

export interface ReplayControlsProps {
  replay: ReplayController;
  /** A narrow row has room for only the backward button. */
  hasSkipForward: boolean;
}

export function ReplayControls({ replay, hasSkipForward }: ReplayControlsProps) {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const [isPlaying, rate] = useReplayState(
    replay,
    (state) => [state.isPlaying, state.rate] as const,
  );
  return (
    <View style={styles.row}>
      <IconButton
        iconName="play-back"
        label={t('debrief.replay.skipBack', { seconds: SKIP_DURATION_S })}
        onPress={() => replay.seekBy(-SKIP_DURATION_S * 1000)}
      />
      <Touchable
        aria-label={t(isPlaying ? 'debrief.replay.pause' : 'debrief.replay.play')}
        onPress={() => (isPlaying ? replay.pause() : replay.play())}
        style={[styles.button, styles.playButton]}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} color="textOnFill" />
      </Touchable>
      {hasSkipForward && (
        <IconButton
          iconName="play-forward"
          label={t('debrief.replay.skipForward', { seconds: SKIP_DURATION_S })}
          onPress={() => replay.seekBy(SKIP_DURATION_S * 1000)}
        />
      )}
      <MeasuredView style={styles.timeline}>
        {({ width }) => <Timeline replay={replay} width={width} />}
      </MeasuredView>
      <Touchable
        aria-label={t('debrief.replay.rateLabel', { rate })}
        onPress={() => replay.setRate(RATES[(RATES.indexOf(rate) + 1) % RATES.length])}
        style={styles.button}
      >
        <InstrumentText fontSize={17}>{t('debrief.replay.rate', { rate })}</InstrumentText>
      </Touchable>
    </View>
  );
}

function Timeline({ replay, width }: { replay: ReplayController; width: number }) {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const elapsedText = useReplayValue(replay, ({ positionMs }) => formatElapsedTime(positionMs));
  const axis = { left: THUMB_SIZE / 2, width: width - THUMB_SIZE };
  return (
    <Scrubber
      replay={replay}
      axis={axis}
      label={t('debrief.replay.position')}
      cursorStyle={styles.thumb}
      testID="timeline"
    >
      <View style={[styles.track, axis]} />
      <View style={[styles.times, axis]}>
        <AnimatedText
          text={elapsedText}
          fontSize={14}
          testID="replay-elapsed"
          style={styles.elapsed}
        />
        <InstrumentText fontSize={14} color="textSecondary">
          {formatElapsedTime(replay.log.durationMs)}
        </InstrumentText>
      </View>
    </Scrubber>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    button: {
      ...buildSurfaceStyle(palette, RADII.pill),
      alignItems: 'center',
      justifyContent: 'center',
    },
    playButton: { backgroundColor: palette.textPrimary },
    timeline: { flex: 1, height: TOUCH_TARGET_SIZE },
    track: {
      position: 'absolute',
      top: TRACK_CENTER_Y - 2,
      height: 4,
      borderRadius: 2,
      backgroundColor: palette.textSecondary,
    },
    thumb: {
      top: TRACK_CENTER_Y - THUMB_SIZE / 2,
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      marginLeft: -THUMB_SIZE / 2,
      borderRadius: RADII.pill,
      backgroundColor: palette.textPrimary,
    },
    times: {
      position: 'absolute',
      bottom: 2,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    elapsed: { width: 64, height: 20, textAlign: 'left' },
  });
}
