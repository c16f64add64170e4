import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeAudioRecorder } from '../../dev/fakes/FakeAudioRecorder';
import { NodeFileStorage } from '../../dev/fakes/NodeFileStorage';
import { FaultInjector } from './FaultInjector';
import {
  advanceClock,
  CRUISING,
  installFakeClock,
  killProcess,
  launchRuntime,
} from './recordingHarness';

const RECORDING_DURATION_S = 3.5;
/** One second of buffered rows, and the interval of the last row before them. */
const MAXIMUM_LOSS_MS = 1100;

installFakeClock();

let temporaryDirectory;
beforeEach(() => (temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'levelwing-'))));
afterEach(() => fs.rmSync(temporaryDirectory, { recursive: true }));

function createServices(rootDirectory, storedItems = []) {
  const services = createFakeServices(CRUISING);
  for (const [key, value] of storedItems) services.keyValueStorage.items.set(key, value);
  const documentFiles = new NodeFileStorage(rootDirectory);
  return {
    ...services,
    documentFiles,
    audioRecorder: new FakeAudioRecorder('granted', documentFiles),
  };
}

/** Publishes snapshots without the simulator, which would dominate the time of each run. */
async function launchWithSnapshots(services) {
  const app = await launchRuntime(services);
  const { stateStore } = app.flightSession;
  setInterval(() => stateStore.setState({ timestampS: performance.now() / 1000 }), 100);
  return app;
}

/** Leaves two finished recordings and a killed one, and returns them with their content. */
async function createInitialState() {
  const rootDirectory = path.join(temporaryDirectory, 'initial');
  const services = createServices(rootDirectory);
  const app = await launchWithSnapshots(services);
  for (let tapIndex = 0; tapIndex < 5; tapIndex++) await app.toggleRecording(2.5);
  killProcess(services);
  const [killed, toRename, toDelete] = app.getRecordings().map((recording) => ({
    ...recording,
    dataText: services.documentFiles.readText(recording.dataFilePath),
  }));
  return { rootDirectory, storedItems: services.keyValueStorage.items, killed, toRename, toDelete };
}

/** Returns whether `operation` succeeded. */
function tryOperation(operation) {
  try {
    operation();
    return true;
  } catch {
    return false;
  }
}

/** Recovers, starts, flushes, stops, renames and deletes. Returns what the app reported. */
async function runEveryOperation(services, initial) {
  const app = await launchWithSnapshots(services);
  await app.toggleRecording();
  const { recordingId } = app.getRecorderState();
  const startMs = Date.now();
  let stopMs = startMs;
  app.recorder.subscribeToEvents(() => (stopMs = Date.now()));
  await advanceClock(RECORDING_DURATION_S);
  app.recorder.stopRecording('user');
  await advanceClock(0);

  const isRenamed = tryOperation(() => app.library.renameRecording(initial.toRename.id, 'Renamed'));
  const isDeleted = tryOperation(() => app.deleteRecording(initial.toDelete.id));
  await advanceClock(0);
  return { recordingId, startMs, stopMs, isRenamed, isDeleted };
}

/** Relaunches without faults and returns a description of everything that was lost. */
async function findLosses(services, initial, run, endMs) {
  const app = await launchRuntime(killProcess(services));
  const files = services.documentFiles;
  const findRecording = (id) => app.getRecordings().find((recording) => recording.id === id);
  const isIntact = ({ id, dataText }) =>
    findRecording(id)?.audioFilePath && files.readText(findRecording(id).dataFilePath) === dataText;

  const recorded = findRecording(run.recordingId);
  const lastRowMs = recorded && ((await app.readRows(recorded)).at(-1)?.t ?? 0);
  const expectedDurationMs = Math.min(endMs, run.stopMs) - run.startMs;
  const checks = {
    'the killed recording': isIntact(initial.killed),
    'the renamed recording': isIntact(initial.toRename),
    'the new name': !run.isRenamed || findRecording(initial.toRename.id)?.name === 'Renamed',
    'the deletion': !run.isDeleted || findRecording(initial.toDelete.id) === undefined,
    'more than a second': !run.recordingId || lastRowMs >= expectedDurationMs - MAXIMUM_LOSS_MS,
    'the audio': !run.recordingId || expectedDurationMs === 0 || recorded?.audioFilePath,
    'an end time': app.getRecordings().every(({ endedAt }) => endedAt !== null),
  };
  return Object.keys(checks).filter((name) => !checks[name]);
}

async function runWithFault(initial, injector) {
  const rootDirectory = fs.mkdtempSync(path.join(temporaryDirectory, 'run-'));
  fs.cpSync(initial.rootDirectory, rootDirectory, { recursive: true });
  const services = createServices(rootDirectory, initial.storedItems);
  const run = await runEveryOperation(injector.wrapServices(services), initial);
  const killTimeMs = injector.mode === 'kill' ? injector.fault.timeMs : Infinity;
  const losses = await findLosses(services, initial, run, killTimeMs);
  return losses.map((loss) => `${injector.faultIndex} (${injector.fault?.operation}): ${loss}`);
}

test.each(['fail', 'kill'])(
  'a %s at any storage operation loses no finished recording and at most a second',
  async (mode) => {
    const initial = await createInitialState();
    const faultlessRun = new FaultInjector();
    const losses = await runWithFault(initial, faultlessRun);
    for (let faultIndex = 0; faultIndex < faultlessRun.operationCount; faultIndex++) {
      losses.push(...(await runWithFault(initial, new FaultInjector(faultIndex, mode))));
    }
    expect(faultlessRun.operationCount).toBeGreaterThan(60);
    expect(losses).toEqual([]);
  },
);
