import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../hooks/useRuntime';
import { getDurationMs, type Recording } from '../../recording/recording';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { formatStartTime } from './recordingDates';
import { formatDuration, formatFileSize } from './recordingText';
import { RecordingThumbnail } from './RecordingThumbnail';

export interface RecordingHeadlineProps {
  recording: Recording;
  /** Replaces the duration and size, which an unfinished recording lacks. */
  statusText?: string;
}

/** A recording's thumbnail, name, start time, duration and size. */
export function RecordingHeadline({ recording, statusText }: RecordingHeadlineProps) {
  const { t } = useTranslation();
  const clockMode = useSettings((settings) => settings.clockMode);
  const durationMs = getDurationMs(recording);
  const duration = durationMs === null ? t('common.unknownValue') : formatDuration(durationMs);
  const figures = statusText ?? `${duration} · ${formatFileSize(recording.sizeBytes)}`;

  return (
    <View style={styles.headline}>
      <RecordingThumbnail trackOutline={recording.trackOutline} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {recording.name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary" style={styles.figures}>
            {`${formatStartTime(recording, clockMode)} · ${figures}`}
          </AppText>
          {recording.audioFilePath !== null && (
            <View role="img" aria-label={t('recordings.withAudio')}>
              <Icon name="mic" size={14} color="textSecondary" />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  figures: { flexShrink: 1 },
});
