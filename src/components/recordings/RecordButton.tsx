import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecorderState } from '../../hooks/useRecordings';
import { useRuntime } from '../../hooks/useRuntime';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { buildSurfaceStyle } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { RecordIndicator } from './RecordIndicator';
import { formatElapsedTime } from './recordingText';

/** The red circle that starts and stops a recording. It widens to show the elapsed time. */
export function RecordButton() {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const { recorder } = useRuntime().recordings;
  const { status, elapsedS, isAudioMissing } = useRecorderState((state) => state);
  const isRecording = status === 'recording';

  return (
    <Touchable
      aria-label={t(status === 'idle' ? 'recordings.start' : 'recordings.stop')}
      accessibilityHint={isAudioMissing ? t('recordings.audioMissing') : undefined}
      onPress={() => recorder.toggleRecording()}
      style={[styles.button, isRecording && styles.recordingButton]}
    >
      <RecordIndicator isBlinking={isRecording} />
      {isRecording && (
        <AppText variant="number" allowFontScaling={false}>
          {formatElapsedTime(elapsedS * 1000)}
        </AppText>
      )}
      {isAudioMissing && <Icon name="mic-off" size={16} color="cautionFlag" />}
    </Touchable>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    button: {
      ...buildSurfaceStyle(palette, RADII.pill),
      flexDirection: 'row',
      alignItems: 'center',
      gap: 7,
      paddingHorizontal: 11,
    },
    recordingButton: { paddingRight: 15 },
  });
}
