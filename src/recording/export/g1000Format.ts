import { wrapDegrees360 } from '../../utils/angles';
import { getGeoidHeightM } from '../../utils/geoid';
import { HPA_PER_INHG, METERS_PER_FOOT } from '../../utils/units';
import { getPosition, hasPosition, type PositionedRow } from '../debrief/rowValues';
import { findChangeAt } from '../debrief/timeSearch';
import { formatField } from '../format/sampleRow';
import { cacheByLocation } from './cacheByLocation';
import { getRecordedHeadingTrueDeg, getVariationDeg } from './directions';
import { formatRowTime, type ExportedFlight, type ExportFormat } from './exportFormat';

/** Some readers go by position, so the columns up to TRK keep a G1000's order, filled or not. */
const COLUMNS = [
  { name: 'Lcl Date', unit: '#yyy-mm-dd', width: 10 },
  { name: 'Lcl Time', unit: 'hh:mm:ss', width: 9 },
  { name: 'UTCOfst', unit: 'hh:mm', width: 8 },
  { name: 'AtvWpt', unit: 'ident', width: 7 },
  { name: 'Latitude', unit: 'degrees', width: 13 },
  { name: 'Longitude', unit: 'degrees', width: 13 },
  { name: 'AltB', unit: 'ft Baro', width: 8 },
  { name: 'BaroA', unit: 'inch', width: 6 },
  { name: 'AltMSL', unit: 'ft msl', width: 8 },
  { name: 'OAT', unit: 'deg C', width: 6 },
  { name: 'IAS', unit: 'kt', width: 7 },
  { name: 'GndSpd', unit: 'kt', width: 7 },
  { name: 'VSpd', unit: 'fpm', width: 8 },
  { name: 'Pitch', unit: 'deg', width: 7 },
  { name: 'Roll', unit: 'deg', width: 7 },
  { name: 'LatAc', unit: 'G', width: 7 },
  { name: 'NormAc', unit: 'G', width: 7 },
  { name: 'HDG', unit: 'deg', width: 6 },
  { name: 'TRK', unit: 'deg', width: 6 },
  { name: 'AltGPS', unit: 'ft wgs', width: 8 },
  { name: 'TAS', unit: 'kt', width: 4 },
  { name: 'MagVar', unit: 'deg', width: 7 },
  { name: 'GPSfix', unit: 'enum', width: 7 },
] as const;

type Fields = Partial<Record<(typeof COLUMNS)[number]['name'], string>>;

const getCachedGeoidHeightM = cacheByLocation(getGeoidHeightM);

export const G1000_FORMAT: ExportFormat = {
  fileNameSuffix: ' G1000.csv',
  mimeType: 'text/csv',
  generateText: generateG1000Log,
  stringCountPerRow: 1,
};

function* generateG1000Log(flight: ExportedFlight): Iterable<string> {
  yield '#airframe_info, log_version="1.00", airframe_name="Levelwing", mode=NORMAL,\n';
  yield formatLine(({ unit }) => unit);
  yield formatLine(({ name }) => name);
  // Some readers take a blank position for 0° N, 0° E.
  for (const row of flight.rows.filter(hasPosition)) {
    const fields = formatFields(flight, row);
    yield formatLine(({ name }) => fields[name] ?? '');
  }
}

function formatLine(getField: (column: (typeof COLUMNS)[number]) => string): string {
  return `${COLUMNS.map((column) => getField(column).padStart(column.width)).join(',')}\n`;
}

function formatFields(flight: ExportedFlight, row: PositionedRow): Fields {
  const { metadata } = flight;
  const time = formatRowTime(flight, row);
  const settings = findChangeAt(metadata.settingsChanges, row.t)?.settings;
  const isBarometric = settings?.altSource === 'baro' && row.baroAltM !== null;
  const variationDeg = getVariationDeg(metadata, row);
  return {
    'Lcl Date': time.slice(0, 10),
    'Lcl Time': time.slice(11, 19),
    UTCOfst: '+00:00',
    Latitude: formatField(row.lat, 7),
    Longitude: formatField(row.lon, 7),
    // Readers take AltB for the altitude, so it is the panel's even when that came from GPS.
    AltB: formatFeet(isBarometric ? row.baroAltM : (row.gpsAltM ?? row.baroAltM)),
    BaroA: formatField(isBarometric ? settings.qnhHpa / HPA_PER_INHG : null, 2),
    AltMSL: formatFeet(row.gpsAltM),
    GndSpd: formatField(row.gsKt, 2),
    VSpd: formatField(row.vsFpm, 2),
    Pitch: formatField(row.pitchDeg, 2),
    Roll: formatField(row.rollDeg, 2),
    // The ball moves against the lateral acceleration.
    LatAc: formatField(row.slipG === null ? null : -row.slipG, 2),
    NormAc: formatField(row.gLoad === null ? null : row.gLoad - 1, 2),
    HDG: formatMagneticDirection(getRecordedHeadingTrueDeg(metadata, row), variationDeg),
    TRK: formatMagneticDirection(row.trackDeg, variationDeg),
    AltGPS: formatFeet(getEllipsoidHeightM(row)),
    TAS: formatField(row.iasEstKt, 0),
    MagVar: formatField(variationDeg, 1),
    GPSfix: row.gpsAltM === null ? '2D' : '3D',
  };
}

function formatFeet(heightM: number | null): string {
  return formatField(heightM === null ? null : heightM / METERS_PER_FOOT, 1);
}

function formatMagneticDirection(trueDeg: number | null, variationDeg: number): string {
  if (trueDeg === null) return '';
  // Rounded before it is wrapped, so that 359.96 becomes 0.0.
  return formatField(wrapDegrees360(Math.round((trueDeg - variationDeg) * 10) / 10), 1);
}

function getEllipsoidHeightM(row: PositionedRow): number | null {
  return row.gpsAltM === null ? null : row.gpsAltM + getCachedGeoidHeightM(getPosition(row));
}
