import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useRecording } from '../../hooks/useRecordings';
import { useServices } from '../../hooks/useRuntime';
import { useSheetPlacement } from '../../hooks/useSheetPlacement';
import { useTask } from '../../hooks/useTask';
import type { ExportFormat } from '../../recording/export/exportFormat';
import { exportRecording } from '../../recording/export/exportRecording';
import type { Recording } from '../../recording/recording';
import type { ShareRequest } from '../../services/recordingServices';
import { PillButton } from '../PillButton';
import { Sheet } from '../Sheet';
import { StatusMessage } from '../StatusMessage';
import { describeDataFileError } from './debriefText';
import { ExportOptions } from './ExportOptions';
import { TaskProgress } from './TaskProgress';

export interface ExportSheetProps {
  recordingId: string;
  onClose: () => void;
}

/** Shares a recording's files, or a conversion of them. It stays open for the next file. */
export function ExportSheet({ recordingId, onClose }: ExportSheetProps) {
  const { t } = useTranslation();
  const recording = useRecording(recordingId);
  if (recording === null) return null;
  return (
    <Sheet title={t('debrief.export.title')} onClose={onClose}>
      {recording.state === 'recording' ? (
        <StatusMessage iconName="radio-button-on" title={t('debrief.export.inProgress')} />
      ) : (
        <ExportFlow recording={recording} />
      )}
    </Sheet>
  );
}

function ExportFlow({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const services = useServices();
  const anchor = useSheetAnchor();
  const { state, startTask, resetTask } = useTask<void>();
  const [formatTitle, setFormatTitle] = useState<string | null>(null);

  const shareConversion = (format: ExportFormat, title: string) => {
    const shareFile = (uri: string) => {
      setFormatTitle(null);
      return services.sharing.shareFile({ uri, mimeType: format.mimeType, anchor });
    };
    // Android rejects a second request while its share sheet is open.
    if (state.status === 'running') return;
    setFormatTitle(title);
    startTask((options) => exportRecording(services, recording, format, shareFile, options));
  };

  const shareOriginal = (filePath: string, mimeType: string) => {
    if (state.status === 'running') return;
    setFormatTitle(null);
    const uri = services.documentFiles.getUri(filePath);
    startTask(() => services.sharing.shareFile({ uri, mimeType, anchor }));
  };

  if (state.status === 'running' && formatTitle !== null) {
    return (
      <TaskProgress
        iconName="share-outline"
        title={t('debrief.export.preparing', { format: formatTitle })}
        progress={state.progress}
        onCancel={resetTask}
      />
    );
  }
  if (state.status === 'failed') {
    return (
      <StatusMessage
        iconName="alert-circle-outline"
        title={t('debrief.export.failedTitle')}
        message={describeDataFileError(state.error) ?? t('debrief.export.failed')}
      >
        <PillButton label={t('debrief.export.chooseAgain')} onPress={resetTask} />
      </StatusMessage>
    );
  }
  return (
    <ExportOptions
      recording={recording}
      onSelectFormat={shareConversion}
      onSelectFile={shareOriginal}
    />
  );
}

/** The middle of the sheet's inner edge, at which an iPad's share popover points. */
function useSheetAnchor(): ShareRequest['anchor'] {
  const { width, height } = useWindowDimensions();
  const placement = useSheetPlacement();
  return placement.edge === 'right'
    ? { x: width - placement.width, y: height / 2, width: 1, height: 1 }
    : { x: width / 2, y: height - placement.maxHeight, width: 1, height: 1 };
}
