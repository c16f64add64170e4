import { createStore } from 'zustand/vanilla';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { writeSampleRecording } from '../../dev/fakes/writeSampleRecording';
import { SCENARIOS } from '../../dev/scenarios';
import { readSampleRows } from '../../src/recording/debrief/readSampleRows';
import { readRecordingMetadata } from '../../src/recording/format/recordingMetadata';
import { connectSettings } from '../../src/runtime/connectSettings';
import { createCoreRuntime } from '../../src/runtime/coreRuntime';
import { createRecordingRuntime } from '../../src/runtime/recordingRuntime';

export const PARKED = SCENARIOS.parked;
export const CRUISING = SCENARIOS.track360;
export const ANDROID = { ...PARKED, recordingStorage: 'android' };

const NO_AIRPORTS = { stateStore: createStore(() => ({ table: null, ownship: null })) };

export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T17:42:00Z') }));
  afterEach(() => jest.clearAllTimers());
}

export function advanceClock(durationS) {
  return jest.advanceTimersByTimeAsync(durationS * 1000);
}

/** Advances the fake clock until `promise` settles. */
export async function waitUntilSettled(promise) {
  let isSettled = false;
  const result = promise.finally(() => (isSettled = true));
  while (!isSettled) await jest.advanceTimersByTimeAsync(1);
  return result;
}

/** Launches the recording runtime without a screen and without sensors. */
export async function launchRuntime(services = createFakeServices(CRUISING)) {
  const core = createCoreRuntime(services);
  const runtime = createRecordingRuntime(core, NO_AIRPORTS);
  const getRecordings = () => runtime.indexStore.getState().recordings;
  connectSettings(core);
  runtime.start();
  await waitUntilSettled(runtime.refresh());

  return {
    ...core,
    ...runtime,
    getRecordings,
    getRecorderState: () => runtime.recorder.stateStore.getState(),
    getToastMessage: () => core.toastStore.getState().toast?.message,
    readMetadata: (recording = getRecordings()[0]) =>
      readRecordingMetadata(services.documentFiles, recording),

    async readRows(recording = getRecordings()[0]) {
      const rows = [];
      const { documentFiles } = services;
      await waitUntilSettled(
        readSampleRows(documentFiles, recording.dataFilePath, (row) => rows.push(row)),
      );
      return rows;
    },

    /** Taps the record button, then lets `durationS` pass. */
    async toggleRecording(durationS = 0) {
      runtime.recorder.toggleRecording();
      await advanceClock(durationS);
    },
  };
}

/** Launches the runtime with the sensors running and alignment finished. */
export async function launchAlignedRuntime(scenario = CRUISING) {
  const app = await launchRuntime(createFakeServices(scenario));
  app.flightSession.startAlignment();
  await advanceClock(11);
  return app;
}

/** Ends the process: no timer runs again, and only the files and stored values remain. */
export function killProcess({ documentFiles, keyValueStorage, externalDirectory }) {
  jest.clearAllTimers();
  return { ...createFakeServices(CRUISING), documentFiles, keyValueStorage, externalDirectory };
}

/** Returns fakes whose documents hold a 3 s recording for each name, newest first. */
export function createServicesWithRecordings(names, scenario = PARKED) {
  const services = createFakeServices(scenario);
  names.forEach((name, index) => {
    const startedAt = `2027-01-10T${16 - index}:05:30.250Z`;
    writeSampleRecording(services.documentFiles, { name, startedAt, flight: {}, durationS: 3 });
  });
  return services;
}
