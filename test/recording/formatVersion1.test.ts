import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { NodeFileStorage } from '../../dev/fakes/NodeFileStorage';
import { installFakeClock, launchRuntime, PARKED } from './recordingHarness';

// Pilots keep recordings in this format. Never change the fixture; add one for a new version.
const FIXTURE_DIRECTORY = path.join(__dirname, '../data/recordings/version-1');
const FILE_STEM = '2027-01-10 1742Z Bay tour/2027-01-10 174211Z';

installFakeClock();

let app;
let documentsDirectory;

beforeEach(async () => {
  documentsDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'levelwing-'));
  fs.cpSync(FIXTURE_DIRECTORY, documentsDirectory, { recursive: true });
  const documentFiles = new NodeFileStorage(documentsDirectory);
  app = await launchRuntime({ ...createFakeServices(PARKED), documentFiles });
});

afterEach(() => fs.rmSync(documentsDirectory, { recursive: true }));

test('a version 1 recording is listed', () => {
  expect(app.getRecordings()).toMatchObject([
    {
      id: '5b0c3f0e-6d1a-4c58-9f57-0a2e7c41d9b3',
      name: 'Bay tour',
      startedAt: '2027-01-10T17:42:11.001Z',
      endedAt: '2027-01-10T17:42:16.001Z',
      state: 'complete',
      stopReason: 'user',
      peakG: 1.07,
      dataFilePath: `${FILE_STEM}.csv`,
      audioFilePath: `${FILE_STEM} audio 1.aac`,
      trackOutline: '46,100 47,60 54,0',
    },
  ]);
});

test('its rows are read', async () => {
  const rows = await app.readRows();
  expect(rows).toHaveLength(32);
  expect(rows[15]).toMatchObject({ t: 1500, lat: 37.405093, rollDeg: 18, headingDeg: null });
});

test('its metadata is read', () => {
  expect(app.readMetadata()).toMatchObject({
    settingsChanges: [{ settings: { qnhHpa: 1013.25 } }, { t: 3520, settings: { qnhHpa: 1020 } }],
    attitudeChanges: [{ status: 'valid' }, { t: 3520, status: 'failed', reason: 'realigning' }],
    audioSegments: [
      { filePath: `${FILE_STEM} audio 1.aac`, startMs: 0, endMs: 1500 },
      { filePath: `${FILE_STEM} audio 2.aac`, startMs: 3520, endMs: 5000 },
    ],
  });
});
