import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { AIRPORT_DATA_DATE } from '../airports/dataSources';
import type { Settings } from '../stores/settingsStore';
import { formatDirection } from '../utils/angles';

/** As in a weather report, a wind from the north is 360, and 000 means calm. */
export function formatWindDirection(wind: Pick<Settings, 'windFromDeg' | 'windSpeed'>): string {
  return wind.windFromDeg === 0 && wind.windSpeed > 0 ? '360' : formatDirection(wind.windFromDeg);
}

export function formatAirportDataDate(): string {
  return format(parseISO(AIRPORT_DATA_DATE), 'd MMMM yyyy');
}
