import { wrapDegrees360 } from '../../utils/angles';
import type { PositionedRow } from '../debrief/rowValues';
import { getRecordedHeadingTrueDeg } from './directions';
import { formatRowTime, type ExportedFlight, type ExportFormat } from './exportFormat';
import { splitTrackSegments } from './trackSegments';
import { escapeXmlText, XML_DECLARATION } from './xmlText';

/** The values that Google Earth plots in a track's elevation profile. */
const DATA_FIELDS = [
  { column: 'gsKt', displayName: 'Ground speed (kt)' },
  { column: 'pitchDeg', displayName: 'Pitch (deg)' },
  { column: 'rollDeg', displayName: 'Bank (deg)' },
  { column: 'gLoad', displayName: 'Load (g)' },
] as const;

export const KML_FORMAT: ExportFormat = {
  fileNameSuffix: '.kml',
  mimeType: 'application/vnd.google-earth.kml+xml',
  generateText: generateKml,
  stringCountPerRow: 3 + DATA_FIELDS.length,
};

function* generateKml(flight: ExportedFlight): Iterable<string> {
  const name = `<name>${escapeXmlText(flight.name)}</name>`;
  yield XML_DECLARATION;
  yield '<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">\n';
  yield `<Document>${name}\n<Schema id="flight">\n`;
  for (const { column, displayName } of DATA_FIELDS) {
    yield `<gx:SimpleArrayField name="${column}" type="float">`;
    yield `<displayName>${displayName}</displayName></gx:SimpleArrayField>\n`;
  }
  yield '</Schema>\n';
  // Each track has a placemark of its own, because a gx:MultiTrack has only one altitude mode.
  for (const segment of splitTrackSegments(flight.rows)) {
    yield `<Placemark>${name}\n`;
    yield* generateTrack(flight, segment);
    yield '</Placemark>\n';
  }
  yield '</Document>\n</kml>\n';
}

function* generateTrack(flight: ExportedFlight, rows: readonly PositionedRow[]): Iterable<string> {
  const altitudeMode = rows[0].gpsAltM === null ? 'clampToGround' : 'absolute';
  yield `<gx:Track>\n<altitudeMode>${altitudeMode}</altitudeMode>\n`;
  for (const row of rows) yield `<when>${formatRowTime(flight, row)}</when>\n`;
  for (const { lon, lat, gpsAltM } of rows) {
    yield `<gx:coord>${lon.toFixed(6)} ${lat.toFixed(6)} ${(gpsAltM ?? 0).toFixed(1)}</gx:coord>\n`;
  }
  for (const row of rows) yield `<gx:angles>${formatAngles(flight, row)}</gx:angles>\n`;
  yield '<ExtendedData><SchemaData schemaUrl="#flight">\n';
  for (const { column } of DATA_FIELDS) {
    yield `<gx:SimpleArrayData name="${column}">\n`;
    for (const row of rows) yield `<gx:value>${row[column] ?? ''}</gx:value>\n`;
    yield '</gx:SimpleArrayData>\n';
  }
  yield '</SchemaData></ExtendedData>\n</gx:Track>\n';
}

/** Heading, tilt and roll. In KML a positive tilt lowers the nose and a positive roll the left wing. */
function formatAngles(flight: ExportedFlight, row: PositionedRow): string {
  const headingDeg = getRecordedHeadingTrueDeg(flight.metadata, row) ?? row.trackDeg;
  if (headingDeg === null || row.pitchDeg === null || row.rollDeg === null) return '';
  return [wrapDegrees360(headingDeg), -row.pitchDeg, -row.rollDeg]
    .map((angleDeg) => angleDeg.toFixed(1))
    .join(' ');
}
