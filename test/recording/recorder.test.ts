import { SCENARIOS } from '../../dev/scenarios';
import {
  advanceClock,
  CRUISING,
  installFakeClock,
  launchAlignedRuntime,
  PARKED,
} from './recordingHarness';

installFakeClock();

async function recordFlight(durationS, scenario = CRUISING) {
  const app = await launchAlignedRuntime(scenario);
  await app.toggleRecording(durationS);
  await app.toggleRecording();
  return app;
}

function createVibrationScenario(vibrationAmplitudeG, vibrationFrequencyHz) {
  return { flight: { sensorErrors: { vibrationAmplitudeG, vibrationFrequencyHz } } };
}

describe('rows', () => {
  test('the header names the columns in order', async () => {
    const app = await recordFlight(1);
    const text = app.services.documentFiles.readText(app.getRecordings()[0].dataFilePath);
    expect(text.split('\n')[0]).toBe(
      't,lat,lon,gpsAltM,baroAltM,gsKt,trackDeg,pitchDeg,rollDeg,headingDeg,vsFpm,iasEstKt,slipG,gLoad',
    );
  });

  test('each 100 ms interval has one row', async () => {
    const rows = await (await recordFlight(2.95)).readRows();
    const intervalIndexes = rows.slice(0, 30).map(({ t }) => Math.floor(t / 100));
    expect(intervalIndexes).toEqual([...Array(30).keys()]);
  });

  test('a row holds the flight in the units of its columns', async () => {
    const [row] = await (await recordFlight(1)).readRows();
    expect(row.lat).toBeCloseTo(37.405, 2);
    expect(row.gpsAltM).toBeCloseTo(1067, -1);
    expect(row.gsKt).toBeCloseTo(100, 0);
    expect(row.gLoad).toBeCloseTo(1, 1);
  });

  test('GPS values are blank without a fix', async () => {
    const app = await recordFlight(1, { flight: { outages: [{ sensor: 'gps' }] } });
    const [row] = await app.readRows();
    expect(row).toMatchObject({ lat: null, lon: null, gsKt: null, rollDeg: expect.any(Number) });
  });

  test('rows reach the file every second', async () => {
    const app = await launchAlignedRuntime();
    await app.toggleRecording(2.05);
    expect((await app.readRows()).at(-1).t).toBeGreaterThanOrEqual(1900);
  });

  test('time in the background is a gap in t', async () => {
    const app = await launchAlignedRuntime();
    await app.toggleRecording(1);
    app.services.system.setForeground(false);
    await advanceClock(5);
    app.services.system.setForeground(true);
    await advanceClock(1);
    await app.toggleRecording();

    const times = (await app.readRows()).map(({ t }) => t);
    expect(times.filter((t) => t > 1000 && t < 6000)).toEqual([]);
    expect(times.at(-1)).toBe(7000);
  });

  test('a data file that the user deletes during the recording starts again', async () => {
    const app = await launchAlignedRuntime();
    await app.toggleRecording(1.5);
    app.services.documentFiles.remove(app.getRecordings()[0].dataFilePath);
    await advanceClock(1.5);
    await app.toggleRecording();
    expect((await app.readRows()).length).toBeGreaterThanOrEqual(20);
  });
});

describe('metadata', () => {
  test('a changed setting is logged with its time', async () => {
    const app = await launchAlignedRuntime();
    await app.toggleRecording(1.95);
    app.settingsStore.setState({ qnhHpa: 1020 });
    await advanceClock(1);
    await app.toggleRecording();

    const changes = app.readMetadata().settingsChanges;
    expect(changes.map(({ t, settings }) => [Math.round(t / 1000), settings.qnhHpa])).toEqual([
      [0, 1013.25],
      [2, 1020],
    ]);
  });

  test('an attitude failure is logged with its reason', async () => {
    const app = await launchAlignedRuntime(PARKED);
    await app.toggleRecording(1);
    app.services.simulator.setSensorEnabled('gyro', false);
    await advanceClock(2);
    await app.toggleRecording();
    expect(app.readMetadata().attitudeChanges).toMatchObject([
      { t: 0, status: 'valid' },
      { status: 'failed', reason: 'noGyroData' },
    ]);
  });

  test('peak G includes a peak between two rows', async () => {
    const app = await launchAlignedRuntime();
    await app.toggleRecording(1.02);
    app.services.simulator.replaceManeuvers([{ durationS: 0.03, gustLoadG: 3 }, { durationS: 9 }]);
    await advanceClock(1);
    await app.toggleRecording();

    const rowPeakG = Math.max(...(await app.readRows()).map(({ gLoad }) => gLoad));
    expect(app.getRecordings()[0].peakG).toBeGreaterThan(rowPeakG + 0.3);
  });
});

describe('automatic stop', () => {
  async function recordGust(gustLoadG, durationS, scenario = CRUISING) {
    const app = await launchAlignedRuntime(scenario);
    await app.toggleRecording(1.5);
    app.services.simulator.replaceManeuvers([{ durationS, gustLoadG }, { durationS: 9 }]);
    await advanceClock(1);
    return app;
  }

  test('the G limit keeps the rows up to the stop', async () => {
    const lastRow = (await (await recordGust(2.5, 0.3)).readRows()).at(-1);
    expect(lastRow.t).toBeGreaterThan(1700);
    expect(lastRow.gLoad).toBeGreaterThan(3);
  });

  test('a negative load stops the recording and is its peak', async () => {
    const [recording] = (await recordGust(-2.5, 0.4)).getRecordings();
    expect(recording).toMatchObject({ stopReason: 'gLimit', peakG: expect.closeTo(-1.5, 1) });
  });

  test('one 4 g sample does not stop the recording', async () => {
    expect((await recordGust(3, 0.01)).getRecorderState().status).toBe('recording');
  });

  test.each([40, 99.8])(
    'field case: 0.5 g at %d Hz does not stop the recording',
    async (frequencyHz) => {
      const app = await recordFlight(10, createVibrationScenario(0.5, frequencyHz));

      expect(app.getRecordings()).toMatchObject([{ stopReason: 'user' }]);
    },
  );

  test('vibration does not restart the 0.2 s of the G limit', async () => {
    const app = await recordGust(2.5, 0.4, createVibrationScenario(1, 40));

    expect(app.getRecordings()).toMatchObject([{ stopReason: 'gLimit' }]);
  });

  test('lifting the device into its mount does not stop the recording', async () => {
    const app = await recordFlight(20, SCENARIOS.deviceMoved);

    expect(app.getRecordings()).toMatchObject([{ stopReason: 'user' }]);
  });

  test('storage below 100 MB stops the recording and says so', async () => {
    const app = await launchAlignedRuntime();
    await app.toggleRecording(1.5);
    app.services.disk.freeBytes = 99e6;
    await advanceClock(1);
    expect(app.getRecordings()).toMatchObject([{ state: 'complete', stopReason: 'lowStorage' }]);
    expect(app.getToastMessage()).toMatch(/less than 100 MB/);
  });

  test('unknown free storage does not stop the recording', async () => {
    const app = await launchAlignedRuntime();
    app.services.disk.freeBytes = null;
    await app.toggleRecording(2);
    expect(app.getRecorderState().status).toBe('recording');
  });

  test('a write failure leaves the recording interrupted and says so', async () => {
    const app = await launchAlignedRuntime();
    await app.toggleRecording(1.5);
    app.services.documentFiles.shouldFailWrites = true;
    await advanceClock(1);
    expect(app.getRecordings()).toMatchObject([{ state: 'interrupted', stopReason: null }]);
    expect(app.getToastMessage()).toMatch(/could not write/);
  });
});

test('the device stays awake exactly while recording', async () => {
  const app = await launchAlignedRuntime();
  await app.toggleRecording(1);
  expect(app.services.display.keepAwakeTags).toContain('recording');
  await app.toggleRecording();
  expect(app.services.display.keepAwakeTags).not.toContain('recording');
});

test('start and stop each give haptic feedback', async () => {
  expect((await recordFlight(1)).services.haptics.playedEffects).toEqual(['impact', 'success']);
});

test('the recorder state changes once a second', async () => {
  const app = await launchAlignedRuntime();
  await app.toggleRecording();
  const elapsedSeconds = [];
  app.recorder.stateStore.subscribe(({ elapsedS }) => elapsedSeconds.push(elapsedS));
  await advanceClock(3);
  expect(elapsedSeconds).toEqual([1, 2, 3]);
});
