import { i18n } from '../../i18n';
import type { Recording } from '../../recording/recording';

/** For example "45 s", "38 min" or "2 h 05 min". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 60) return i18n.t('recordings.duration.seconds', { seconds });
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return i18n.t('recordings.duration.minutes', { minutes });
  return i18n.t('recordings.duration.hours', {
    hours: Math.floor(minutes / 60),
    minutes: formatTwoDigits(minutes % 60),
  });
}

/** For example "0:07", "12:41" or "1:02:03". */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.floor(elapsedMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = formatTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${formatTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** In decimal units, as the Files app shows them: "85 kB", "2.4 MB", "21 MB" or "1.2 GB". */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1e3);
  if (kilobytes < 1000) return i18n.t('recordings.size.kilobytes', { value: kilobytes });
  const megabytes = sizeBytes / 1e6;
  if (Math.round(megabytes) < 1000) {
    return i18n.t('recordings.size.megabytes', {
      value: megabytes.toFixed(megabytes < 10 ? 1 : 0),
    });
  }
  return i18n.t('recordings.size.gigabytes', { value: (sizeBytes / 1e9).toFixed(1) });
}

export function formatPeakG(peakG: number | null): string {
  const value = peakG?.toFixed(1) ?? i18n.t('common.unknownValue');
  return i18n.t('recordings.gLoad', { value });
}

export function formatStopReason({ state, stopReason }: Recording): string {
  if (state === 'recording') return i18n.t('recordings.inProgress');
  return i18n.t(`recordings.stopReason.${stopReason ?? 'writeFailure'}`);
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
