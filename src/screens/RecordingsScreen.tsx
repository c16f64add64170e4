import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportSheet } from '../components/debrief/ExportSheet';
import { DeleteSheet } from '../components/recordings/DeleteSheet';
import { RecordingList } from '../components/recordings/RecordingList';
import type { RecordingAction } from '../components/recordings/RecordingRow';
import { RenameSheet } from '../components/recordings/RenameSheet';
import { ScreenLayout } from '../components/ScreenLayout';
import { useRecording } from '../hooks/useRecordings';
import { useRuntime } from '../hooks/useRuntime';

interface RecordingSheetRequest {
  readonly action: Exclude<RecordingAction, 'open'>;
  readonly recordingId: string;
}

export function RecordingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<RecordingSheetRequest | null>(null);
  const closeSheet = useCallback(() => setOpenSheet(null), []);
  useRefreshWhileFocused();

  const handleAction = useCallback(
    (action: RecordingAction, recordingId: string) => {
      if (action === 'open') navigation.navigate('RecordingDetail', { recordingId });
      else setOpenSheet({ action, recordingId });
    },
    [navigation],
  );

  return (
    <ScreenLayout
      title={t('recordings.title')}
      sheet={openSheet && <RecordingSheet {...openSheet} onClose={closeSheet} />}
    >
      <RecordingList onAction={handleAction} />
    </ScreenLayout>
  );
}

interface RecordingSheetProps extends RecordingSheetRequest {
  onClose: () => void;
}

function RecordingSheet({ action, recordingId, onClose }: RecordingSheetProps) {
  const recording = useRecording(recordingId);
  if (recording === null) return null;
  switch (action) {
    case 'share':
      return <ExportSheet recordingId={recordingId} onClose={onClose} />;
    case 'rename':
      return <RenameSheet recording={recording} onClose={onClose} />;
    case 'delete':
      return <DeleteSheet recording={recording} onClose={onClose} />;
  }
}

/** Picks up changes made in the Files app when the screen opens and when the app returns. */
function useRefreshWhileFocused(): void {
  const { recordings, services } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      void recordings.refresh();
      return services.system.subscribeToForeground((isForeground) => {
        if (isForeground) void recordings.refresh();
      });
    }, [recordings, services]),
  );
}
