import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useRecorderState } from '../../hooks/useRecordings';
import type { Recording } from '../../recording/recording';
import { usePalette } from '../../theme/PaletteContext';
import { Card } from '../Card';
import { RecordButton } from './RecordButton';
import { RecordingHeadline } from './RecordingHeadline';

export interface UnfinishedRecordingRowProps {
  recording: Recording;
}

/** A recording that is in progress or being recovered. It cannot be opened, renamed or deleted. */
export function UnfinishedRecordingRow({ recording }: UnfinishedRecordingRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isInProgress = useRecorderState((state) => state.recordingId === recording.id);
  const statusText = t(isInProgress ? 'recordings.inProgress' : 'recordings.saving');
  return (
    <Card style={[styles.card, isInProgress && { borderColor: palette.recordIndicator }]}>
      <RecordingHeadline recording={recording} statusText={statusText} />
      {isInProgress ? (
        <RecordButton />
      ) : (
        <ActivityIndicator aria-hidden color={palette.textSecondary} style={styles.spinner} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 10,
    paddingVertical: 10,
  },
  spinner: { marginHorizontal: 14 },
});
