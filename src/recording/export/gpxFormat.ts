import type { PositionedRow } from '../debrief/rowValues';
import { formatRowTime, type ExportedFlight, type ExportFormat } from './exportFormat';
import { splitTrackSegments } from './trackSegments';
import { escapeXmlText, XML_DECLARATION } from './xmlText';

export const GPX_FORMAT: ExportFormat = {
  fileNameSuffix: '.gpx',
  mimeType: 'application/gpx+xml',
  generateText: generateGpx,
  stringCountPerRow: 1,
};

function* generateGpx(flight: ExportedFlight): Iterable<string> {
  const name = `<name>${escapeXmlText(flight.name)}</name>`;
  const startTime = new Date(flight.startTimeMs).toISOString();
  yield XML_DECLARATION;
  yield '<gpx version="1.1" creator="Levelwing" xmlns="http://www.topografix.com/GPX/1/1">\n';
  yield `<metadata>${name}<time>${startTime}</time></metadata>\n<trk>${name}\n`;
  for (const segment of splitTrackSegments(flight.rows)) {
    yield '<trkseg>\n';
    for (const row of segment) yield formatTrackPoint(flight, row);
    yield '</trkseg>\n';
  }
  yield '</trk>\n</gpx>\n';
}

function formatTrackPoint(flight: ExportedFlight, row: PositionedRow): string {
  // The schema excludes a longitude of +180.
  const longitudeDeg = row.lon === 180 ? -180 : row.lon;
  const position = `lat="${row.lat.toFixed(6)}" lon="${longitudeDeg.toFixed(6)}"`;
  const elevation = row.gpsAltM === null ? '' : `<ele>${row.gpsAltM.toFixed(1)}</ele>`;
  return `<trkpt ${position}>${elevation}<time>${formatRowTime(flight, row)}</time></trkpt>\n`;
}
