import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, SectionList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRecordings } from '../../hooks/useRecordings';
import { useRuntime, useSettings } from '../../hooks/useRuntime';
import { usePalette } from '../../theme/PaletteContext';
import { AppText } from '../AppText';
import { PillButton } from '../PillButton';
import { SectionLabel } from '../SectionLabel';
import { StatusMessage } from '../StatusMessage';
import { ExternalCopiesCard } from './ExternalCopiesCard';
import { NoticeCard } from './NoticeCard';
import { formatStartDay, groupByDay } from './recordingDates';
import { RecordingRow, type RecordingRowProps } from './RecordingRow';
import { UnfinishedRecordingRow } from './UnfinishedRecordingRow';

export type RecordingListProps = Pick<RecordingRowProps, 'onAction'>;

export function RecordingList({ onAction }: RecordingListProps) {
  const recordings = useRecordings();
  const clockMode = useSettings((settings) => settings.clockMode);
  const sections = useMemo(() => groupByDay(recordings, clockMode), [recordings, clockMode]);
  const hasRecordings = recordings.length > 0;

  return (
    <SectionList
      sections={sections}
      keyExtractor={(recording) => recording.id}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionLabel>{formatStartDay(section.data[0], clockMode)}</SectionLabel>
        </View>
      )}
      renderItem={({ item: recording }) => (
        <View style={styles.row}>
          {recording.state === 'recording' ? (
            <UnfinishedRecordingRow recording={recording} />
          ) : (
            <RecordingRow recording={recording} onAction={onAction} />
          )}
        </View>
      )}
      ListHeaderComponent={ListNotices}
      ListFooterComponent={hasRecordings ? FilesFooter : null}
      ListEmptyComponent={EmptyList}
      stickySectionHeadersEnabled={false}
      // Small batches keep each render short, because the attitude filter shares the thread.
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

function ListNotices() {
  const { t } = useTranslation();
  const { library, externalCopies } = useRuntime().recordings;
  const { status } = useStore(library.stateStore);
  const hasRecordings = useRecordings().length > 0;
  return (
    <View style={styles.notices}>
      {status === 'failed' && hasRecordings && (
        <NoticeCard
          iconName="warning-outline"
          isCaution
          title={t('recordings.readFailure.partialTitle')}
          message={t('recordings.readFailure.message')}
        >
          <RetryButton />
        </NoticeCard>
      )}
      {externalCopies && <ExternalCopiesCard externalCopies={externalCopies} placement="header" />}
    </View>
  );
}

function FilesFooter() {
  const { t } = useTranslation();
  const { externalCopies } = useRuntime().recordings;
  if (externalCopies)
    return <ExternalCopiesCard externalCopies={externalCopies} placement="footer" />;
  return (
    <AppText variant="caption" color="textSecondary" style={styles.hint}>
      {t('recordings.filesHint')}
    </AppText>
  );
}

function EmptyList() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { status } = useStore(useRuntime().recordings.library.stateStore);
  switch (status) {
    case 'loading':
      return (
        <StatusMessage iconName="folder-open-outline" title={t('recordings.loading')}>
          <ActivityIndicator aria-hidden color={palette.textSecondary} />
        </StatusMessage>
      );
    case 'failed':
      return (
        <StatusMessage
          iconName="alert-circle-outline"
          title={t('recordings.readFailure.title')}
          message={t('recordings.readFailure.message')}
        >
          <RetryButton />
        </StatusMessage>
      );
    case 'ready':
      return (
        <StatusMessage
          iconName="radio-button-on"
          title={t('recordings.empty.title')}
          message={t('recordings.empty.message')}
        />
      );
  }
}

function RetryButton() {
  const { t } = useTranslation();
  const { refresh } = useRuntime().recordings;
  return <PillButton label={t('common.retry')} onPress={() => void refresh()} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 16 },
  notices: { gap: 8 },
  sectionHeader: { paddingTop: 10, paddingBottom: 8, paddingHorizontal: 4 },
  row: { paddingBottom: 8 },
  hint: { paddingTop: 8, textAlign: 'center' },
});
