import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { UPRIGHT_MOUNT } from '../../dev/scenarios';
import { readAttitude } from '../support/readPanel';
import {
  advanceTime,
  readStoredState,
  renderApp,
  renderPanel,
  restartApp,
} from '../support/renderApp';
import { pressButtons } from '../support/userActions';

const MOTION_WARNING = 'Motion detected — alignment may be off';
const SENSOR_NAMES = ['gyro', 'accelerometer', 'magnetometer', 'barometer', 'gps'];
const OTHER_LANDSCAPE_SIDE = { ...UPRIGHT_MOUNT, rollDeg: 180 };

const queryPanel = () => screen.queryByTestId('instrument-panel');
const queryAlignment = () => screen.queryByRole('heading', { name: 'Hold the device still' });
const renderAlignment = (scenario) =>
  renderApp({ scenario, settings: { disclaimerAccepted: true } });

function createUnpromptedServices(promptResult = 'granted') {
  const services = createFakeServices('parked');
  Object.assign(services.location, { access: 'undetermined', promptResult });
  Object.assign(services.audioRecorder, { permission: 'undetermined', promptResult });
  return services;
}

describe('first launch', () => {
  test('acceptance check 1: the disclaimer leads to a 10 s alignment and then the panel', async () => {
    await renderApp({ scenario: 'parked' });
    expect(screen.getByText(/^Not certified/)).toBeOnTheScreen();

    await pressButtons('I understand');
    await advanceTime(9.5);
    expect(queryAlignment()).toBeOnTheScreen();
    expect(queryPanel()).toBeNull();

    await advanceTime(1);
    expect(queryAlignment()).toBeNull();
    expect(readAttitude().rollDeg).toBeCloseTo(0, 0);
  });

  test('shows every prompt before it starts the sensors', async () => {
    const services = createUnpromptedServices();
    const spies = [
      jest.spyOn(services.location, 'requestAccess'),
      jest.spyOn(services.sensors, 'requestAccess'),
      jest.spyOn(services.audioRecorder, 'requestPermission'),
      jest.spyOn(services.sensors, 'subscribe'),
    ];
    await renderApp({ services });

    await pressButtons('I understand');

    const callOrder = spies.flatMap((spy) => spy.mock.invocationCallOrder);
    expect(callOrder).toHaveLength(4);
    expect(callOrder).toEqual([...callOrder].sort((first, second) => first - second));
  });

  test('reaches the panel when every prompt is refused', async () => {
    await renderApp({ services: createUnpromptedServices('denied') });

    await pressButtons('I understand');
    await advanceTime(10.5);

    expect(queryPanel()).toBeOnTheScreen();
  });

  test('starts the alignment when a prompt fails', async () => {
    const services = createUnpromptedServices();
    jest.spyOn(services.location, 'requestAccess').mockRejectedValue(new Error('No activity'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderApp({ services });

    await pressButtons('I understand');

    expect(queryAlignment()).toBeOnTheScreen();
  });
});

describe('later launch', () => {
  test('skips the disclaimer once it is accepted', async () => {
    const services = await renderApp();
    await pressButtons('I understand');

    await restartApp(services);

    expect(queryAlignment()).toBeOnTheScreen();
  });

  test('shows no prompt', async () => {
    const services = createUnpromptedServices();

    await renderApp({ services, settings: { disclaimerAccepted: true } });

    expect(services.location.requestCount + services.audioRecorder.requestCount).toBe(0);
  });

  test('shows the disclaimer after a failed read', async () => {
    const services = createFakeServices('parked');
    services.keyValueStorage.shouldFailReads = true;

    await renderApp({ services, settings: { disclaimerAccepted: true } });

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  test('shows the disclaimer after a failed read of the calibration alone', async () => {
    const services = createFakeServices('parked');
    services.keyValueStorage.items.set('levelwing.calibration', '{"state":');

    await renderApp({ services, settings: { disclaimerAccepted: true } });

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });
});

describe('alignment', () => {
  test.each([
    ['parked', ['Mount: upright', 'Vibration: low', 'GPS: 5 m', 'Barometer: ready']],
    ['onTable', ['Mount: flat']],
    ['heavyVibration', ['Vibration: high']],
    ['locationDenied', ['GPS: not allowed']],
    ['noBarometer', ['Barometer: none']],
    ['noGyro', ['Gyro: no data']],
  ])('in scenario %s shows %j', async (scenario, expectedTexts) => {
    await renderAlignment(scenario);

    await advanceTime(6);

    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    ['a gyro', ['gyro']],
    ['any sensor', SENSOR_NAMES],
  ])('reaches the panel after 10 s without %s', async (_, sensorNames) => {
    await renderAlignment({ flight: { outages: sensorNames.map((sensor) => ({ sensor })) } });

    await advanceTime(9.25);
    expect(queryPanel()).toBeNull();
    await advanceTime(1);
    expect(queryPanel()).toBeOnTheScreen();
  });

  test('warns of motion in a turn', async () => {
    await renderAlignment('startInTurn');

    await advanceTime(7);

    expect(screen.getByText(MOTION_WARNING)).toBeOnTheScreen();
  });

  test.each([
    ['parked', false],
    ['startInTurn', true],
  ])('in scenario %s stores its time and a motion warning of %s', async (scenario, isWarned) => {
    const services = await renderPanel({ scenario });

    const { alignedAt, alignmentMotionWarn } = readStoredState(services, 'calibration');
    expect(Date.now() - Date.parse(alignedAt)).toBeLessThan(2000);
    expect(alignmentMotionWarn).toBe(isWarned);
  });

  test('takes another 10 s after "Start again"', async () => {
    await renderAlignment('startInTurn');
    await advanceTime(7);

    await pressButtons('Start again');
    await advanceTime(9);

    expect(queryAlignment()).toBeOnTheScreen();
  });

  test('turns the nose of a flat mount by 90° on a tap', async () => {
    await renderAlignment('onTable');
    await advanceTime(1);

    await pressButtons('Nose points left');

    expect(screen.getByRole('button', { name: 'Nose points up' })).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    const { display } = await renderAlignment('parked');

    expect(display.keepAwakeTags).toContain('alignment');
  });
});

describe('landscape side', () => {
  test('is free on the disclaimer and locked when the alignment starts', async () => {
    const { display } = await renderApp({ scenario: 'parked' });
    expect(display.orientationLock).toBe('bothLandscapeSides');

    await pressButtons('I understand');
    expect(display.orientationLock).toBe('currentLandscapeSide');
  });

  test('is free from a motion warning until the alignment ends', async () => {
    const { display } = await renderAlignment('startInTurn');

    await advanceTime(7);
    expect(display.orientationLock).toBe('bothLandscapeSides');
    await advanceTime(6);
    expect(display.orientationLock).toBe('currentLandscapeSide');
  });

  test('is released when the phone is turned to its other side on the ground', async () => {
    const { display, simulator } = await renderPanel({ scenario: 'parked' });

    simulator.replaceManeuvers([{ durationS: 2, mount: OTHER_LANDSCAPE_SIDE }]);
    await advanceTime(3);

    expect(display.orientationLock).toBe('bothLandscapeSides');
  });

  test('is chosen again on request when the phone is turned to its other side in flight', async () => {
    const { display, simulator } = await renderPanel({ scenario: 'track360' });
    const lockCurrentLandscapeSide = jest.spyOn(display, 'lockCurrentLandscapeSide');
    simulator.replaceManeuvers([{ durationS: 2, mount: OTHER_LANDSCAPE_SIDE }]);
    await advanceTime(7);

    await pressButtons('Turn screen');

    expect(lockCurrentLandscapeSide).toHaveBeenCalledTimes(1);
  });

  test('stays locked in inverted flight', async () => {
    const { display, simulator } = await renderPanel({ scenario: 'track360' });
    const allowBothLandscapeSides = jest.spyOn(display, 'allowBothLandscapeSides');

    simulator.replaceManeuvers([
      { durationS: 3, bodyRatesDegPerS: { roll: 60 } },
      { durationS: 5, rollDeg: 180 },
    ]);
    await advanceTime(5);

    expect(Math.abs(simulator.getTruth().rollDeg)).toBeGreaterThan(170);
    expect(allowBothLandscapeSides).not.toHaveBeenCalled();
  });
});
