import { utc } from '@date-fns/utc';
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
    const { startedAt } = recording;
    const key = clockMode === 'utc' ? startedAt.slice(0, 10) : new Date(startedAt).toDateString();
    const section = sections.at(-1);
    if (section?.key === key) section.data.push(recording);
    else sections.push({ key, data: [recording] });
  }
  return sections;
}

/** "Today", "Yesterday", "Friday 8 January" or, in another year, "8 January 2026". */
export function formatStartDay({ startedAt }: Recording, clockMode: ClockMode): string {
  const zone = getZoneOptions(clockMode);
  const now = Date.now();
  const ageDays = differenceInCalendarDays(now, startedAt, zone);
  if (ageDays === 0) return i18n.t('recordings.today');
  if (ageDays === 1) return i18n.t('recordings.yesterday');
  return format(startedAt, isSameYear(now, startedAt, zone) ? 'EEEE d MMMM' : 'd MMMM yyyy', zone);
}

/** "17:42 UTC", or "09:42" in local time. */
export function formatStartTime({ startedAt }: Recording, clockMode: ClockMode): string {
  const time = format(startedAt, 'HH:mm', getZoneOptions(clockMode));
  return clockMode === 'utc' ? i18n.t('recordings.utcTime', { time }) : time;
}

function getZoneOptions(clockMode: ClockMode) {
  return clockMode === 'utc' ? { in: utc } : undefined;
}
