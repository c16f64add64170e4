import { FakeKeyValueStorage } from '../../dev/fakes/FakeKeyValueStorage';
import { createCalibrationStore } from './calibrationStore';
import { createSettingsStore } from './settingsStore';

// Devices hold these values. Never edit them: add the values of a new format version beside them.
const SETTINGS_VERSION_1 = `{"state":{"colorMode":"nvc","units":"m_kmh","headingRef":"true",
  "headingSource":"magnetometer","clockMode":"local","altSource":"baro","qnhHpa":1019.980668,
  "pressureUnit":"inhg","windFromDeg":270,"windSpeed":19.978401727861772,"rollPointer":"ground",
  "audioEnabled":false,"mapMode":"headingUp","lastAirportCode":"KPAO","disclaimerAccepted":true},
  "version":1}`;
const CALIBRATION_VERSION_1 = `{"state":{"pitchZeroDeg":12.25,"pitchSliderDeg":-1.5,
  "pitchZeroMount":"flat","rollOffsetDeg":-1.2,"levelTilt":{"xDeg":1.2,"yDeg":-0.4},
  "magHeadingOffsetDeg":-7,"alignedAt":"2027-01-10T17:42:10.000Z","alignmentMotionWarn":true},
  "version":1}`;

async function loadState(createStore, storageKey, storedValue) {
  const storage = new FakeKeyValueStorage();
  if (storedValue !== undefined) storage.items.set(storageKey, storedValue);
  const store = createStore({ storage, onWriteError: jest.fn() });
  await store.load();
  return store.getState();
}

describe('stored formats', () => {
  test.each([
    ['levelwing.settings', createSettingsStore, SETTINGS_VERSION_1],
    ['levelwing.calibration', createCalibrationStore, CALIBRATION_VERSION_1],
  ])('opens every field of %s version 1', async (storageKey, createStore, storedValue) => {
    const state = await loadState(createStore, storageKey, storedValue);

    expect(state).toMatchObject(JSON.parse(storedValue).state);
  });

  test.each([
    ['qnhHpa', 1081, 1013.25],
    ['windFromDeg', 12.5, 0],
    ['windSpeed', 100, 0],
    ['colorMode', 'sepia', 'day'],
  ])('resets only %s when it is %j', async (fieldName, invalidValue, defaultValue) => {
    const { state: validState } = JSON.parse(SETTINGS_VERSION_1);
    const invalidState = { ...validState, [fieldName]: invalidValue };
    const storedValue = JSON.stringify({ state: invalidState, version: 1 });

    const state = await loadState(createSettingsStore, 'levelwing.settings', storedValue);

    expect(state).toMatchObject({ ...validState, [fieldName]: defaultValue });
  });

  test('starts with the default settings', async () => {
    expect(await loadState(createSettingsStore)).toMatchObject({
      colorMode: 'day',
      units: 'ft_kt',
      headingRef: 'magnetic',
      headingSource: 'gps',
      clockMode: 'utc',
      altSource: 'gps',
      qnhHpa: 1013.25,
      windSpeed: 0,
      rollPointer: 'sky',
      audioEnabled: true,
      mapMode: 'northUp',
      disclaimerAccepted: false,
    });
  });
});
