import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { readFlightLog } from '../../scripts/replay/flightLog';
import {
  compareWithTruth,
  computeTiltErrorDeg,
  scoreComparisons,
} from '../../scripts/replay/scoreFlight';
import { runScript } from './support/runScript';

const IMU_HEADER = 'time_s,gyro_x_rad_s,gyro_y_rad_s,gyro_z_rad_s,accel_x_g,accel_y_g,accel_z_g';
const GPS_HEADER =
  'time_s,latitude_deg,longitude_deg,altitude_msl_m,ground_speed_m_s,track_deg,horizontal_accuracy_m';
/** 12 s at rest, upright and level at screen rotation 90. */
const IMU_LINES = [
  IMU_HEADER,
  ...Array.from({ length: 601 }, (_, index) => `${index / 50},0,0,0,1,0,0`),
];

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'levelwing-log-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Writes a valid flight with `files` in place of its own. A null leaves that file out. */
function writeFlight(files = {}) {
  const directory = path.join(mkdtempSync(path.join(rootDirectory, 'case-')), 'at rest');
  mkdirSync(directory);
  const allFiles = {
    'flight.json': '{ "screenRotationDeg": 90, "pitchZeroDeg": 4 }',
    'imu.csv.gz': IMU_LINES.join('\n'),
    'gps.csv.gz': GPS_HEADER,
    ...files,
  };
  for (const [fileName, content] of Object.entries(allFiles)) {
    if (content === null) continue;
    const isCompressed = fileName.endsWith('.gz') && typeof content === 'string';
    writeFileSync(path.join(directory, fileName), isCompressed ? gzipSync(content) : content);
  }
  return directory;
}

function replaceImuLine(lineNumber, line) {
  return { 'imu.csv.gz': IMU_LINES.with(lineNumber - 1, line).join('\n') };
}

describe('the replay command', () => {
  test('writes one row of trimmed angles per IMU row', () => {
    const outputDirectory = path.join(rootDirectory, 'new', 'output');
    runScript('scripts/replayFlights.ts', ['--output-directory', outputDirectory, writeFlight()]);
    const lines = readFileSync(path.join(outputDirectory, 'at rest.csv'), 'utf8')
      .trim()
      .split('\n');
    expect(lines).toHaveLength(IMU_LINES.length);
    expect(lines.slice(0, 2)).toEqual([
      'time_s,roll_deg,pitch_deg,attitude_status',
      '0,,,aligning',
    ]);
    expect(lines.at(-1)).toMatch(/^12,-?0\.000,-4\.000,valid$/);
  });

  test('reports a malformed flight, replays the others and exits with 1', () => {
    const malformedDirectory = writeFlight({ 'gps.csv.gz': null });
    const result = runScript('scripts/replayFlights.ts', [malformedDirectory, writeFlight()]);
    expect(result.stderr).toContain('gps.csv.gz: the file does not exist');
    expect(result.stdout).toContain('no truth file');
    expect(result.exitCode).toBe(1);
  });

  test('prints its usage without a flight directory', () => {
    const result = runScript('scripts/replayFlights.ts');
    expect([result.exitCode, result.stderr]).toEqual([2, expect.stringContaining('Usage:')]);
  });
});

describe('reading a log', () => {
  test.each([
    [replaceImuLine(7, '0.1,0,x,0,1,0,0'), 'imu.csv.gz:7: gyro_y_rad_s must be a number'],
    [replaceImuLine(7, '0.1,0,,0,1,0,0'), 'imu.csv.gz:7: gyro_y_rad_s must be a number'],
    [replaceImuLine(9, '0.1,0,0'), 'imu.csv.gz:9: expected 7 fields, found 3'],
    [replaceImuLine(1, 'time_s,gyro'), 'imu.csv.gz:1: the header must have exactly one column'],
    [{ 'imu.csv.gz': IMU_HEADER }, 'imu.csv.gz:2: expected at least one sample'],
    [{ 'imu.csv.gz': Buffer.from(IMU_HEADER) }, 'imu.csv.gz: cannot be read as gzip'],
    [{ 'flight.json': '{\n"screenRotationDeg": 90,\n}' }, 'flight.json:3: invalid JSON'],
    [{ 'flight.json': '{ "screenRotationDeg": 45 }' }, 'flight.json: screenRotationDeg'],
  ])('names the file and line of fault %#', (files, expectedMessage) => {
    expect(() => readFlightLog(writeFlight(files))).toThrow(expectedMessage);
  });

  test.each([
    ['CRLF and a byte order mark', `\uFEFF${IMU_LINES.join('\r\n')}\r\n`],
    [
      'mixed line ends',
      `${IMU_LINES.slice(0, 300).join('\r\n')}\r\n${IMU_LINES.slice(300).join('\n')}`,
    ],
    ['semicolons', IMU_LINES.join('\n').replaceAll(',', ';')],
    ['empty lines', `\n${IMU_LINES.join('\n\n')}\n,,,,,,\n`],
    ['reversed columns', IMU_LINES.map((line) => line.split(',').reverse().join(', ')).join('\n')],
  ])('accepts %s', (_, text) => {
    expect(readFlightLog(writeFlight({ 'imu.csv.gz': text })).imu).toEqual(
      readFlightLog(writeFlight()).imu,
    );
  });

  test('reads an empty track as unknown', () => {
    const log = readFlightLog(writeFlight({ 'gps.csv.gz': `${GPS_HEADER}\n1,37,-122,9,0,,5` }));
    expect(log.gps).toMatchObject([{ groundSpeedMPerS: 0, trackTrueDeg: null }]);
  });
});

describe('scoring', () => {
  const createTruth = (timesS) =>
    timesS.map((timestampS) => ({ timestampS, rollDeg: 0, pitchDeg: 0 }));
  const createEstimate = (timestampS, status, rollDeg) => ({
    timestampS,
    status,
    rollDeg,
    pitchDeg: 0,
  });

  test('the tilt error ignores roll in a vertical climb', () => {
    expect(
      computeTiltErrorDeg({ rollDeg: 0, pitchDeg: 90 }, { rollDeg: 120, pitchDeg: 87 }),
    ).toBeCloseTo(3);
  });

  test('an estimate older than 0.5 s counts as failed', () => {
    const comparisons = compareWithTruth(
      [createEstimate(10, 'valid', 0)],
      createTruth([10.4, 10.6]),
    );
    expect(comparisons.map((row) => row.status)).toEqual(['valid', 'failed']);
  });

  test('misleading time counts from 10 s and the other scores from the given start', () => {
    const estimates = [
      createEstimate(9, 'valid', 20),
      createEstimate(10, 'valid', 6),
      createEstimate(11, 'degraded', 8),
      createEstimate(12, 'valid', 0),
    ];
    expect(scoreComparisons(compareWithTruth(estimates, createTruth([9, 10, 11, 12])), 11)).toEqual(
      {
        rmsErrorDeg: expect.closeTo(Math.sqrt(32)),
        worstErrorDeg: expect.closeTo(8),
        misleadingS: 1,
        availability: 0.5,
      },
    );
  });
});
