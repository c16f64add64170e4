/** The accuracy targets, on the logs in test/data/flights, through the replay command. */
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';

import { runScript } from './support/runScript';

const FLIGHTS_DIRECTORY = 'test/data/flights';
const flights = readdirSync(FLIGHTS_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => {
    const directory = path.join(FLIGHTS_DIRECTORY, name);
    const { group } = JSON.parse(readFileSync(path.join(directory, 'flight.json'), 'utf8'));
    return { name, directory, group };
  });
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'levelwing-replay-'));
let reportLines;

function getFlightNames(group) {
  return flights.filter((flight) => flight.group === group).map((flight) => flight.name);
}

function getScore(name) {
  const cells = reportLines.find((line) => line.startsWith(`${name} `)).split(/ +/);
  const [rmsDeg, worstDeg, misleadingS, availabilityPercent] = cells.slice(2).map(parseFloat);
  return { rmsDeg, worstDeg, misleadingS, availabilityPercent };
}

function getStatusesFrom(name, startS) {
  const text = readFileSync(path.join(outputDirectory, `${name}.csv`), 'utf8');
  const rows = Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  return [
    ...new Set(
      rows.filter((row) => Number(row.time_s) >= startS).map((row) => row.attitude_status),
    ),
  ];
}

beforeAll(() => {
  const directories = flights.map((flight) => flight.directory);
  const { stdout } = runScript('scripts/replayFlights.ts', [
    '--output-directory',
    outputDirectory,
    ...directories,
  ]);
  reportLines = stdout.split('\n');
}, 300_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('the mean RMS error of the 15 flights is at most 0.75°', () => {
  const errorsDeg = getFlightNames('flight').map((name) => getScore(name).rmsDeg);
  expect(errorsDeg).toHaveLength(15);
  expect(errorsDeg.reduce((sum, errorDeg) => sum + errorDeg) / 15).toBeLessThanOrEqual(0.75);
});

test.each(getFlightNames('flight'))('flight %s meets its targets', (name) => {
  const score = getScore(name);
  expect(score.rmsDeg).toBeLessThanOrEqual(1.6);
  expect(score.worstDeg).toBeLessThanOrEqual(3.5);
  expect(score.misleadingS).toBe(0);
  expect(score.availabilityPercent).toBeGreaterThanOrEqual(90);
});

test.each(getFlightNames('ground'))('ground log %s meets its targets', (name) => {
  const score = getScore(name);
  expect(score.rmsDeg).toBeLessThanOrEqual(1);
  expect(score.worstDeg).toBeLessThanOrEqual(2);
  expect(score.misleadingS).toBe(0);
  expect(score.availabilityPercent).toBeGreaterThanOrEqual(90);
});

test('app-suspended never misleads and is valid within 30 s of resuming at 155 s', () => {
  expect(getScore('app-suspended').misleadingS).toBe(0);
  expect(getStatusesFrom('app-suspended', 155 + 30)).toEqual(['valid']);
});

test('frozen-gyro fails within 1 s of the freeze at 120 s and stays failed', () => {
  expect(getStatusesFrom('frozen-gyro', 121)).toEqual(['failed']);
});

test('false-gps misleads for at most 2 s and is valid within 45 s of the true GPS at 160 s', () => {
  expect(getScore('false-gps').misleadingS).toBeLessThanOrEqual(2);
  expect(getStatusesFrom('false-gps', 160 + 45)).toEqual(['valid']);
});
