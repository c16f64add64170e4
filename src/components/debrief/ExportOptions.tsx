import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime';
import type { ExportFormat } from '../../recording/export/exportFormat';
import { G1000_FORMAT } from '../../recording/export/g1000Format';
import { GPX_FORMAT } from '../../recording/export/gpxFormat';
import { KML_FORMAT } from '../../recording/export/kmlFormat';
import { listAudioFiles } from '../../recording/export/listAudioFiles';
import type { Recording } from '../../recording/recording';
import { formatElapsedTime, formatFileSize } from '../recordings/recordingText';
import { ExportOption } from './ExportOption';

const TRACK_FORMATS = [
  { id: 'g1000', iconName: 'airplane-outline', format: G1000_FORMAT },
  { id: 'kml', iconName: 'earth-outline', format: KML_FORMAT },
  { id: 'gpx', iconName: 'map-outline', format: GPX_FORMAT },
] as const;

export interface ExportOptionsProps {
  recording: Recording;
  onSelectFormat: (format: ExportFormat, title: string) => void;
  /** `filePath` is relative to the documents directory. */
  onSelectFile: (filePath: string, mimeType: string) => void;
}

/** One row for each original file and each format that the recording converts to. */
export function ExportOptions({ recording, onSelectFormat, onSelectFile }: ExportOptionsProps) {
  const { t } = useTranslation();
  const { documentFiles } = useServices();
  const audioFiles = useMemo(
    () => listAudioFiles(documentFiles, recording),
    [documentFiles, recording],
  );
  const { dataFilePath } = recording;
  const hasData = documentFiles.exists(dataFilePath);
  const formatSize = (path: string) => formatFileSize(documentFiles.getFileSize(path) ?? 0);

  return (
    <>
      <ExportOption
        iconName="document-text-outline"
        title={t('debrief.export.data.title')}
        description={
          hasData
            ? t('debrief.export.data.description', { size: formatSize(dataFilePath) })
            : t('debrief.export.missingData')
        }
        onPress={hasData ? () => onSelectFile(dataFilePath, 'text/csv') : undefined}
      />
      {audioFiles.length === 0 && (
        <ExportOption
          iconName="mic-off-outline"
          title={t('debrief.export.audio.title')}
          description={t('debrief.export.audio.none')}
        />
      )}
      {audioFiles.map(({ filePath, mimeType, startMs }, index) => (
        <ExportOption
          key={filePath}
          iconName="mic-outline"
          title={
            audioFiles.length === 1
              ? t('debrief.export.audio.title')
              : t('debrief.export.audio.partTitle', { number: index + 1 })
          }
          description={
            startMs === null
              ? formatSize(filePath)
              : t('debrief.export.audio.description', {
                  start: formatElapsedTime(startMs),
                  size: formatSize(filePath),
                })
          }
          onPress={() => onSelectFile(filePath, mimeType)}
        />
      ))}
      {hasData &&
        TRACK_FORMATS.map(({ id, iconName, format }) => {
          const title = t(`debrief.export.formats.${id}.title`);
          return (
            <ExportOption
              key={id}
              iconName={iconName}
              title={title}
              description={t(`debrief.export.formats.${id}.description`)}
              onPress={() => onSelectFormat(format, title)}
            />
          );
        })}
    </>
  );
}
