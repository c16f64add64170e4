import { XMLParser, XMLValidator } from 'fast-xml-parser';
import Papa from 'papaparse';
import { createFakeRecordingServices } from '../../../dev/fakes/createFakeRecordingServices';
import { SAMPLE_SETTINGS } from '../../../dev/fakes/writeSampleRecording';
import { NO_GPS_VALUES, writeSyntheticRecording } from '../../../dev/fakes/writeSyntheticRecording';
import { exportRecording, removeExportedFiles } from './exportRecording';
import { G1000_FORMAT } from './g1000Format';
import { GPX_FORMAT } from './gpxFormat';
import { KML_FORMAT } from './kmlFormat';

/** No rows from 3 s to 6 s, and no GPS in the second from 7 s. */
const BROKEN_FLIGHT = {
  durationS: 9,
  changeRow: (t) => (t >= 3000 && t < 6000 ? null : t >= 7000 && t < 8000 ? NO_GPS_VALUES : {}),
};

/** What GPSBabel 1.8 reads from each of the three exports of `BROKEN_FLIGHT`. */
const EXPECTED_POINTS = [
  [37.5, -122.2255, 1000, '2027-01-09T17:42:00.000Z'],
  [37.500461, -122.225497, 1002, '2027-01-09T17:42:01.000Z'],
  [37.500921, -122.225488, 1004, '2027-01-09T17:42:02.000Z'],
  [37.502763, -122.22539, 1012, '2027-01-09T17:42:06.000Z'],
  [37.503682, -122.225305, 1016, '2027-01-09T17:42:08.000Z'],
  [37.504141, -122.225254, 1018, '2027-01-09T17:42:09.000Z'],
];

const LIST_ELEMENTS = ['trkseg', 'trkpt', 'Placemark', 'when', 'gx:coord', 'gx:angles'];
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseAttributeValue: true,
  isArray: (name) => LIST_ELEMENTS.includes(name),
});

let services;

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: 1 });
  services = createFakeRecordingServices({});
});

function shareRecording(recording, format, options) {
  const shareFile = (uri) => services.sharing.shareFile({ uri, mimeType: format.mimeType });
  return exportRecording(services, recording, format, shareFile, options);
}

async function exportText(format, definition, options) {
  await shareRecording(
    writeSyntheticRecording(services.documentFiles, definition),
    format,
    options,
  );
  return services.sharing.sharedFiles[0].text;
}

function changeSettings(changes) {
  return [{ type: 'settings', t: 0, settings: { ...SAMPLE_SETTINGS, ...changes } }];
}

async function exportGpxSegments(definition) {
  return xmlParser.parse(await exportText(GPX_FORMAT, definition)).gpx.trk.trkseg;
}

async function exportKmlTracks(definition) {
  const { Placemark } = xmlParser.parse(await exportText(KML_FORMAT, definition)).kml.Document;
  return Placemark.map((placemark) => placemark['gx:Track']);
}

function parseG1000Rows(text) {
  return Papa.parse(text, {
    header: true,
    comments: '#',
    skipEmptyLines: true,
    transformHeader: (name) => name.trim(),
    transform: (field) => field.trim(),
  }).data;
}

async function exportG1000Row(rowValues, events = []) {
  const definition = { durationS: 1, changeRow: () => rowValues, events };
  return parseG1000Rows(await exportText(G1000_FORMAT, definition))[0];
}

describe('GPX', () => {
  test('holds the recorded positions, altitudes and times', async () => {
    const points = (await exportGpxSegments(BROKEN_FLIGHT)).flatMap(({ trkpt }) => trkpt);
    expect(points.map(({ lat, lon, ele, time }) => [lat, lon, ele, time])).toEqual(EXPECTED_POINTS);
  });

  test('starts a new segment after a gap', async () => {
    const segments = await exportGpxSegments(BROKEN_FLIGHT);
    expect(segments.map(({ trkpt }) => trkpt.length)).toEqual([3, 3]);
  });

  test('gives each position the time at which its fix arrived', async () => {
    const changeRow = (t) => ({ lat: 37 + Math.floor((t + 700) / 1000) / 1000, lon: -122 });
    const [{ trkpt }] = await exportGpxSegments({ durationS: 2.9, changeRow });
    expect(trkpt.at(-1)).toMatchObject({ lat: 37.003, time: '2027-01-09T17:42:02.300Z' });
  });

  test('leaves out an unknown altitude', async () => {
    const [{ trkpt }] = await exportGpxSegments({
      durationS: 1,
      changeRow: () => ({ gpsAltM: null }),
    });
    expect(trkpt[0]).not.toHaveProperty('ele');
  });
});

describe('KML', () => {
  test('holds the recorded positions, altitudes and times', async () => {
    const points = (await exportKmlTracks(BROKEN_FLIGHT)).flatMap((track) =>
      track['gx:coord'].map((coordinates, index) => {
        const [lon, lat, altitudeM] = coordinates.split(' ').map(Number);
        return [lat, lon, altitudeM, track.when[index]];
      }),
    );
    expect(points).toEqual(EXPECTED_POINTS);
  });

  test('gives the true heading, and nose up and right bank as negative angles', async () => {
    const changeRow = () => ({ headingDeg: 350, pitchDeg: 5, rollDeg: 30 });
    const [track] = await exportKmlTracks({ durationS: 1, changeRow });
    expect(track['gx:angles'][0]).toBe('3.0 -5.0 -30.0');
  });

  test('leaves the angles empty without an attitude', async () => {
    const changeRow = (t) => (t < 1000 ? { pitchDeg: null, rollDeg: null } : {});
    const [track] = await exportKmlTracks({ durationS: 1, changeRow });
    expect(track['gx:angles']).toEqual(['', '0.6 -4.0 -4.6']);
  });

  test('draws positions without an altitude on the ground', async () => {
    const changeRow = (t) => (t < 2000 ? { gpsAltM: null } : {});
    const tracks = await exportKmlTracks({ durationS: 4, changeRow });
    expect(tracks.map(({ altitudeMode }) => altitudeMode)).toEqual(['clampToGround', 'absolute']);
  });
});

describe('G1000', () => {
  test('holds the recorded positions, altitudes and times', async () => {
    const points = parseG1000Rows(await exportText(G1000_FORMAT, BROKEN_FLIGHT)).map((row) => [
      Number(row.Latitude),
      Number(row.Longitude),
      Math.round(row.AltB * 0.3048),
      new Date(`${row['Lcl Date']}T${row['Lcl Time']}${row.UTCOfst}`).toISOString(),
    ]);
    expect(points).toEqual(EXPECTED_POINTS);
  });

  test('starts with the airframe, unit and name lines', async () => {
    const lines = (await exportText(G1000_FORMAT, { durationS: 1 })).split('\n');
    expect(lines.slice(0, 3).map((line) => line.split(',')[0])).toEqual([
      '#airframe_info',
      '#yyy-mm-dd',
      '  Lcl Date',
    ]);
  });

  test.each([
    ['a magnetic track', { trackDeg: 5 }, { TRK: '352.0', MagVar: '13.0' }],
    ['the G load minus 1', { gLoad: 2.5 }, { NormAc: '1.50' }],
    ['a ball to the right as acceleration to the left', { slipG: 0.1 }, { LatAc: '-0.10' }],
    ['the speed estimate as TAS', { iasEstKt: 120.4 }, { TAS: '120', IAS: '' }],
    ['right bank as positive', { rollDeg: 20 }, { Roll: '20.00' }],
    ['an unknown attitude as blank', { rollDeg: null, pitchDeg: null }, { Roll: '', Pitch: '' }],
  ])('writes %s', async (_name, rowValues, expectedFields) => {
    expect(await exportG1000Row(rowValues)).toMatchObject(expectedFields);
  });

  test('writes the height above the ellipsoid, which lies 32 m above the sea here', async () => {
    const { AltMSL, AltGPS } = await exportG1000Row({});
    expect(Math.abs((AltMSL - AltGPS) * 0.3048 - 32)).toBeLessThan(2);
  });

  test('converts a true heading to magnetic', async () => {
    const row = await exportG1000Row({ headingDeg: 100 }, changeSettings({ headingRef: 'true' }));
    expect(row.HDG).toBe('87.0');
  });

  test('writes the barometric altitude and its setting while the panel used them', async () => {
    const events = changeSettings({ altSource: 'baro', qnhHpa: 1020 });
    const row = await exportG1000Row({ baroAltM: 304.8 }, events);
    expect(row).toMatchObject({ AltB: '1000.0', BaroA: '30.12', AltMSL: '3280.8' });
  });

  test('uses the magnetic model and no heading when the metadata file is missing', async () => {
    const recording = writeSyntheticRecording(services.documentFiles, { durationS: 1 });
    services.documentFiles.remove(recording.dataFilePath.replace('.csv', '.jsonl'));
    await shareRecording(recording, G1000_FORMAT);
    const [row] = parseG1000Rows(services.sharing.sharedFiles[0].text);
    expect(row).toMatchObject({ MagVar: expect.stringMatching(/^12\.\d$/), HDG: '' });
  });
});

describe('names', () => {
  const name = '</name><b>Tom & "Jerry"</b> ]]> \u0007✈️🛩';

  test.each([GPX_FORMAT, KML_FORMAT])('stay text in $fileNameSuffix', async (format) => {
    const text = await exportText(format, { durationS: 1, name });
    const { gpx, kml } = xmlParser.parse(text);
    expect(XMLValidator.validate(text)).toBe(true);
    expect((gpx?.trk ?? kml.Document).name).toBe(name.replace('\u0007', ''));
  });

  test('become a safe file name', async () => {
    await exportText(G1000_FORMAT, { durationS: 1, name: '../=KPAO/KHAF' });
    expect(services.sharing.sharedFiles[0].uri).toMatch(
      /exports\/[^/]+\/2027-01-09 1742Z =KPAO KHAF G1000\.csv$/,
    );
  });
});

test('refuses a recording without positions', async () => {
  const exporting = exportText(GPX_FORMAT, { durationS: 5, changeRow: () => NO_GPS_VALUES });
  await expect(exporting).rejects.toMatchObject({ problem: { kind: 'noPositions' } });
});

test('writes every second of a flight that spans several chunks', async () => {
  const [{ trkpt }] = await exportGpxSegments({ durationS: 500 });
  expect(trkpt).toHaveLength(501);
});

test('reports progress that rises to 1', async () => {
  const fractions = [];
  await exportText(
    KML_FORMAT,
    { durationS: 300 },
    { onProgress: (value) => fractions.push(value) },
  );
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
});

describe('the temporary file', () => {
  test('stays for a receiver that is still reading it', async () => {
    await exportText(GPX_FORMAT, { durationS: 1 });
    jest.advanceTimersByTime(60_000);
    expect(services.temporaryFiles.listFilePaths()).toHaveLength(1);
  });

  test('is removed five minutes after sharing', async () => {
    await exportText(GPX_FORMAT, { durationS: 1 });
    jest.advanceTimersByTime(5 * 60_000);
    expect(services.temporaryFiles.listFilePaths()).toEqual([]);
  });

  test('is removed by removeExportedFiles', async () => {
    await exportText(GPX_FORMAT, { durationS: 1 });
    removeExportedFiles(services.temporaryFiles);
    expect(services.temporaryFiles.listFilePaths()).toEqual([]);
  });

  test('is removed when sharing fails', async () => {
    services.sharing.shouldFail = true;
    await expect(exportText(GPX_FORMAT, { durationS: 1 })).rejects.toThrow('sharing failure');
    expect(services.temporaryFiles.listFilePaths()).toEqual([]);
  });

  test('is removed unshared when the export is cancelled while writing', async () => {
    const controller = new AbortController();
    const onProgress = (progress) => progress > 0.81 && controller.abort();
    const options = { signal: controller.signal, onProgress };
    await expect(exportText(KML_FORMAT, { durationS: 300 }, options)).rejects.toThrow('cancelled');
    expect(services.temporaryFiles.listFilePaths()).toEqual([]);
    expect(services.sharing.sharedFiles).toEqual([]);
  });
});
