import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '../../i18n';
import type { Recording } from '../../recording/recording';
import type { Settings } from '../../stores/settingsStore';

type ClockMode = Settings['clockMode'];

export interface DaySection {
  readonly key: string;
  readonly data: Recording[];
}

/** Groups recordings, newest first, by the calendar day of the clock that the pilot chose. */
export function groupByDay(recordings: readonly Recording[], clockMode: ClockMode): DaySection[] {
  const sections: DaySection[] = [];
  for (const recording of recordings) {
    const key = getCalendarDay(recording.startedAt, clockMode).toDateString();
    const section = sections.at(-1);
    if (section?.key === key) section.data.push(recording);
    else sections.push({ key, data: [recording] });
  }
  return sections;
}

/** "Today", "Yesterday", "Friday 8 January" or, in another year, "8 January 2026". */
export function formatStartDay({ startedAt }: Recording, clockMode: ClockMode): string {
  const day = getCalendarDay(startedAt, clockMode);
  const today = getCalendarDay(Date.now(), clockMode);
  const ageDays = differenceInCalendarDays(today, day);
  if (ageDays === 0) return i18n.t('recordings.today');
  if (ageDays === 1) return i18n.t('recordings.yesterday');
  return format(day, isSameYear(today, day) ? 'EEEE d MMMM' : 'd MMMM yyyy');
}

/** "17:42 UTC", or "09:42" in local time. */
export function formatStartTime({ startedAt }: Recording, clockMode: ClockMode): string {
  if (clockMode === 'local') return format(startedAt, 'HH:mm');
  return i18n.t('recordings.utcTime', { time: startedAt.slice(11, 16) });
}

/** Returns a local date whose year, month and day are those of `time` on the chosen clock. */
function getCalendarDay(time: string | number, clockMode: ClockMode): Date {
  const date = new Date(time);
  if (clockMode === 'local') return date;
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}
