import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime, useShowToast } from '../../hooks/useRuntime';
import type { Recording } from '../../recording/recording';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { PillButton } from '../PillButton';
import { Sheet } from '../Sheet';
import { RecordingHeadline } from './RecordingHeadline';

export interface DeleteSheetProps {
  recording: Recording;
  onClose: () => void;
}

export function DeleteSheet({ recording, onClose }: DeleteSheetProps) {
  const { t } = useTranslation();
  const { recordings } = useRuntime();
  const showToast = useShowToast();
  const [hasFailed, setHasFailed] = useState(false);

  const deleteRecording = () => {
    try {
      recordings.deleteRecording(recording.id);
      showToast({ message: t('recordings.delete.done') });
      onClose();
    } catch {
      setHasFailed(true);
    }
  };

  return (
    <Sheet title={t('recordings.delete.title')} onClose={onClose}>
      <Card style={styles.card}>
        <RecordingHeadline recording={recording} />
      </Card>
      {hasFailed ? (
        <AppText role="alert">{t('recordings.delete.failed')}</AppText>
      ) : (
        <AppText color="textSecondary">{t('recordings.delete.message')}</AppText>
      )}
      <View style={styles.buttons}>
        <PillButton
          emphasis="secondary"
          label={t('common.cancel')}
          onPress={onClose}
          style={styles.button}
        />
        <PillButton
          emphasis="caution"
          iconName="trash-outline"
          label={t('recordings.delete.confirm')}
          onPress={deleteRecording}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingVertical: 10 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6 },
  button: { flexGrow: 1 },
});
