import { getDurationMs } from '../../src/recording/recording';
import {
  advanceClock,
  createServicesWithRecordings,
  installFakeClock,
  killProcess,
  launchAlignedRuntime,
  launchRuntime,
  waitUntilSettled,
} from './recordingHarness';

installFakeClock();

async function recordUntilKilled(durationS) {
  const app = await launchAlignedRuntime();
  await app.toggleRecording(durationS);
  return { services: killProcess(app.services), recording: app.getRecordings()[0] };
}

test('field case: a kill in mid-row after 65 s keeps 640 whole rows and the audio', async () => {
  const { services, recording } = await recordUntilKilled(65);
  const { documentFiles } = services;
  const text = documentFiles.readText(recording.dataFilePath);
  documentFiles.setFile(recording.dataFilePath, text.slice(0, -40));

  const app = await launchRuntime(services);
  const [recovered] = app.getRecordings();
  expect(recovered).toMatchObject({ state: 'interrupted', stopReason: 'appTerminated' });
  expect((await app.readRows()).filter(({ gLoad }) => gLoad).length).toBeGreaterThanOrEqual(640);
  expect(documentFiles.getFileSize(recovered.audioFilePath)).toBeGreaterThanOrEqual(65 * 8000);
  expect(app.readMetadata().audioSegments).toMatchObject([{ mimeType: 'audio/aac', endMs: null }]);
});

test('recovery restores the duration, size and track', async () => {
  const { services } = await recordUntilKilled(5.5);
  const [recording] = (await launchRuntime(services)).getRecordings();
  const { documentFiles } = services;
  const fileSizes = documentFiles.listFilePaths().map((path) => documentFiles.getFileSize(path));

  expect(getDurationMs(recording)).toBeCloseTo(4950, -2.1);
  expect(recording.sizeBytes).toBe(fileSizes.reduce((sum, size) => sum + size));
  expect(recording.trackOutline).toMatch(/^\d+,100 .*\d+,0$/);
});

test('recovery restores the full-rate peak G', async () => {
  const app = await launchAlignedRuntime();
  await app.toggleRecording(1.02);
  app.services.simulator.replaceManeuvers([{ durationS: 0.03, gustLoadG: 3 }, { durationS: 9 }]);
  await advanceClock(2);

  const relaunchedApp = await launchRuntime(killProcess(app.services));
  const rowPeakG = Math.max(...(await relaunchedApp.readRows()).map(({ gLoad }) => gLoad));
  expect(relaunchedApp.getRecordings()[0].peakG).toBeGreaterThan(rowPeakG + 0.3);
});

test('a recording is recovered on a full disk, and its audio once there is space', async () => {
  const { services } = await recordUntilKilled(3);
  services.documentFiles.shouldFailWrites = true;
  const app = await launchRuntime(services);
  expect(app.getRecordings()).toMatchObject([{ state: 'interrupted', audioFilePath: null }]);

  services.documentFiles.shouldFailWrites = false;
  await waitUntilSettled(app.refresh());
  expect(app.getRecordings()[0].audioFilePath).toMatch(/audio 1\.aac$/);
});

test('an unfinished recording with an unreadable data file is listed without a duration', async () => {
  const { services, recording } = await recordUntilKilled(3);
  services.documentFiles.setFile(recording.dataFilePath, 'not,flight\ndata,at all\n');
  const app = await launchRuntime(services);
  expect(app.getRecordings()).toMatchObject([{ state: 'interrupted', endedAt: null }]);
});

test('a refresh leaves the recording in progress alone', async () => {
  const app = await launchAlignedRuntime();
  await app.toggleRecording(2);
  await waitUntilSettled(app.refresh());
  expect(app.getRecordings()).toMatchObject([{ state: 'recording' }]);
  expect(app.services.documentFiles.listDirectory('ExpoAudio')).toHaveLength(1);
});

test.each([
  ['missing', (storage) => storage.items.clear()],
  ['not JSON', (storage) => storage.items.set('levelwing.recordings', '{"state":')],
  ['unreadable', (storage) => (storage.shouldFailReads = true)],
])('an index that is %s is rebuilt from the files', async (_, damageIndex) => {
  const app = await launchRuntime(createServicesWithRecordings(['First', 'Second']));
  app.library.renameRecording(app.getRecordings()[0].id, 'A/B: renamed');
  damageIndex(app.services.keyValueStorage);

  const relaunchedApp = await launchRuntime(killProcess(app.services));
  expect(relaunchedApp.getRecordings()).toEqual(app.getRecordings());
});

test('finished recordings are listed without reading a data file', async () => {
  const services = createServicesWithRecordings(['First', 'Second']);
  const readBytes = jest.spyOn(services.documentFiles, 'readBytes');
  const readText = jest.spyOn(services.documentFiles, 'readText');
  await launchRuntime(services);
  const readPaths = [...readBytes.mock.calls, ...readText.mock.calls].map(([path]) => path);
  expect(readPaths.filter((path) => !path.endsWith('.jsonl'))).toEqual([]);
});
