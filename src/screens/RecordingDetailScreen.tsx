import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { describeDataFileError } from '../components/debrief/debriefText';
import { DebriefView } from '../components/debrief/DebriefView';
import { ExportSheet } from '../components/debrief/ExportSheet';
import { TaskProgress } from '../components/debrief/TaskProgress';
import { IconButton } from '../components/IconButton';
import { PillButton } from '../components/PillButton';
import { ScreenLayout } from '../components/ScreenLayout';
import { StatusMessage } from '../components/StatusMessage';
import { useDebrief } from '../hooks/useDebrief';
import { useRecording } from '../hooks/useRecordings';
import type { RootStackParamList } from '../navigation/types';
import type { Recording } from '../recording/recording';

export type RecordingDetailScreenProps = NativeStackScreenProps<
  RootStackParamList,
  'RecordingDetail'
>;

export function RecordingDetailScreen({ navigation, route }: RecordingDetailScreenProps) {
  const { t } = useTranslation();
  const recording = useRecording(route.params.recordingId);
  const [isExportOpen, setIsExportOpen] = useState(false);
  // From iOS 26 a swipe anywhere goes back by default, which would compete with scrubbing.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  if (recording === null) {
    return (
      <ScreenLayout title={t('debrief.title')}>
        <ScrollingState>
          <StatusMessage iconName="trash-outline" title={t('debrief.deleted.title')}>
            <PillButton label={t('debrief.deleted.action')} onPress={() => navigation.goBack()} />
          </StatusMessage>
        </ScrollingState>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={recording.name}
      headerActions={
        <IconButton
          iconName="share-outline"
          label={t('debrief.export.action')}
          onPress={() => setIsExportOpen(true)}
        />
      }
      sheet={
        isExportOpen && (
          <ExportSheet recordingId={recording.id} onClose={() => setIsExportOpen(false)} />
        )
      }
    >
      <DebriefLoader
        key={`${recording.dataFilePath} ${recording.state}`}
        recording={recording}
        isCovered={isExportOpen}
      />
    </ScreenLayout>
  );
}

function DebriefLoader({ recording, isCovered }: { recording: Recording; isCovered: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, retry } = useDebrief(recording);
  if (state.status === 'done') {
    return <DebriefView recording={recording} debrief={state.result} isCovered={isCovered} />;
  }
  return (
    <ScrollingState>
      {state.status === 'failed' ? (
        <StatusMessage
          iconName="alert-circle-outline"
          title={t('debrief.failedTitle')}
          message={describeDataFileError(state.error) ?? t('debrief.problems.readFailure')}
        >
          <PillButton label={t('common.retry')} onPress={retry} />
        </StatusMessage>
      ) : (
        <TaskProgress
          iconName="analytics-outline"
          title={t('debrief.loading')}
          progress={state.status === 'running' ? state.progress : 0}
          onCancel={() => navigation.goBack()}
        />
      )}
    </ScrollingState>
  );
}

function ScrollingState({ children }: { children: ReactNode }) {
  return <ScrollView contentContainerStyle={styles.state}>{children}</ScrollView>;
}

const styles = StyleSheet.create({ state: { flexGrow: 1 } });
