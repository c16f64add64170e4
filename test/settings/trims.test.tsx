import { fireEvent, screen } from '@testing-library/react-native';
import { FLAT_MOUNT, SCENARIOS, UPRIGHT_MOUNT } from '../../dev/scenarios';
import { readAttitude, readDigits } from '../support/readPanel';
import {
  advanceTime,
  readStoredState,
  renderPanel,
  restartApp,
  waitForAlignment,
} from '../support/renderApp';
import { longPressAircraft, pressButtons, tapAircraft } from '../support/userActions';

const ROLL_CORRECTION_ROW = /^Level roll correction, /;
const SETTLING_DURATION_S = 1;

function createParkedScenario(mount, sensorErrors = {}) {
  return { flight: { ...SCENARIOS.parked.flight, mount, sensorErrors } };
}

async function readSettledAttitude() {
  await advanceTime(SETTLING_DURATION_S);
  return readAttitude();
}

function dragSlider(label, distanceFromCenterDeg) {
  const slider = screen.getByLabelText(label);
  const centerDeg = (slider.props.minimumValue + slider.props.maximumValue) / 2;
  fireEvent(slider, 'valueChange', centerDeg + distanceFromCenterDeg);
}

async function correctRoll() {
  await longPressAircraft();
  await pressButtons(ROLL_CORRECTION_ROW, 'Start');
  await advanceTime(3.25);
}

describe('pitch zero', () => {
  test('acceptance check 3: a tap on the horizon centre turns 4° of pitch into 0°', async () => {
    await renderPanel({ scenario: 'parkedPitch4' });
    expect(readAttitude().pitchDeg).toBeCloseTo(4, 0);

    await tapAircraft();

    expect((await readSettledAttitude()).pitchDeg).toBeCloseTo(0, 1);
    expect(screen.getByText('Pitch zeroed')).toBeOnTheScreen();
  });

  test.each([1, 2])('is undone after a tap count of %d', async (tapCount) => {
    await renderPanel({ scenario: 'parkedPitch4', calibration: { pitchZeroDeg: 1 } });
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      await tapAircraft();
      await advanceTime(0.5);
    }

    await pressButtons('Undo');

    expect((await readSettledAttitude()).pitchDeg).toBeCloseTo(3, 0);
  });

  test('survives a restart', async () => {
    const services = await renderPanel({ scenario: 'parkedPitch4' });
    await tapAircraft();

    await restartApp(services, 'parkedPitch4');
    await waitForAlignment();

    expect(readAttitude().pitchDeg).toBeCloseTo(0, 0);
  });

  test('shows no false pitch on a 25° mount in a 45° bank', async () => {
    const mount = { ...UPRIGHT_MOUNT, pitchDeg: 25 };
    const { simulator } = await renderPanel({ scenario: { flight: { mount } } });
    await tapAircraft();

    simulator.replaceManeuvers([{ durationS: 20, rollDeg: 45 }]);
    await advanceTime(8);

    const { rollDeg, pitchDeg } = readAttitude();
    expect(Math.abs(rollDeg - 45)).toBeLessThan(2);
    expect(Math.abs(pitchDeg - simulator.getTruth().pitchDeg)).toBeLessThan(2);
  });

  test.each([
    ['Pitch zeroed in a bank', { rollDeg: 20 }],
    ['Pitch zeroed in a climb', { verticalSpeedFpm: 700 }],
    ['Pitch zeroed in a descent', { verticalSpeedFpm: -700 }],
  ])('says "%s"', async (expectedMessage, maneuver) => {
    const { simulator } = await renderPanel({ scenario: 'track360' });
    simulator.replaceManeuvers([{ durationS: 20, ...maneuver }]);
    await advanceTime(6);

    await tapAircraft();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is unchanged by a tap without a horizon', async () => {
    const services = await renderPanel({ scenario: 'noGyro', calibration: { pitchZeroDeg: 7 } });

    await tapAircraft();

    expect(readStoredState(services, 'calibration').pitchZeroDeg).toBe(7);
  });
});

describe('Quick trims', () => {
  test('adds the pitch slider to the tapped value', async () => {
    await renderPanel({ scenario: 'untrimmedMountParked' });
    await tapAircraft();
    await longPressAircraft();

    dragSlider('Pitch zero', -3);

    expect((await readSettledAttitude()).pitchDeg).toBeCloseTo(3, 0);
  });

  test('applies the magnetic offset to the heading', async () => {
    await renderPanel({ scenario: 'track360' });
    const initialHeadingDeg = Number(readDigits('heading'));
    await longPressAircraft();

    dragSlider('Magnetic heading offset', 19);
    await pressButtons('Increase Magnetic heading offset');
    await advanceTime(3);

    expect(Number(readDigits('heading'))).toBe((initialHeadingDeg + 20) % 360);
  });

  test('writes to storage once for a drag', async () => {
    const { keyValueStorage } = await renderPanel({ scenario: 'parked' });
    await longPressAircraft();
    const setItem = jest.spyOn(keyValueStorage, 'setItem');

    for (let valueDeg = 1; valueDeg <= 10; valueDeg++) dragSlider('Pitch zero', valueDeg);
    await advanceTime(1);

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  test('resets every trim, and undoes the reset', async () => {
    const calibration = { pitchZeroDeg: 4, rollOffsetDeg: 2, magHeadingOffsetDeg: -5 };
    const services = await renderPanel({ scenario: 'parked', calibration });
    await longPressAircraft();

    await pressButtons('Reset all');
    expect(readStoredState(services, 'calibration')).toMatchObject({
      pitchZeroDeg: 0,
      rollOffsetDeg: 0,
      magHeadingOffsetDeg: 0,
    });
    await pressButtons('Undo');
    expect(readStoredState(services, 'calibration')).toMatchObject(calibration);
  });
});

describe('level roll correction', () => {
  test('measures for 3 s after the confirmation', async () => {
    await renderPanel({ scenario: 'onTable' });
    await longPressAircraft();

    await pressButtons(ROLL_CORRECTION_ROW);
    expect(screen.getByText('Place device flat and level')).toBeOnTheScreen();
    await pressButtons('Start');
    await advanceTime(2.75);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await advanceTime(0.5);
    expect(screen.getByText(/^Roll corrected by/)).toBeOnTheScreen();
  });

  test.each([
    ['flat', { ...FLAT_MOUNT, rollDeg: 3 }],
    ['leaning', { ...UPRIGHT_MOUNT, rollDeg: -4, pitchDeg: 25 }],
  ])('levels the horizon of a tilted %s mount', async (_, mount) => {
    await renderPanel({ scenario: createParkedScenario(mount) });
    await tapAircraft();

    await correctRoll();

    expect(Math.abs((await readSettledAttitude()).rollDeg)).toBeLessThan(0.2);
  });

  test.each([0, 90, 180, 270])(
    'measured flat, removes a sensor bias when upright at a screen rotation of %d°',
    async (screenRotationDeg) => {
      const sensorErrors = { accelerometerBiasG: [0.025, -0.04, 0] };
      const scenario = createParkedScenario(FLAT_MOUNT, sensorErrors);
      const services = await renderPanel({ scenario });
      await correctRoll();

      const mount = { kind: 'upright', screenRotationDeg };
      await restartApp(services, createParkedScenario(mount, sensorErrors));
      await waitForAlignment();

      expect(Math.abs(readAttitude().rollDeg)).toBeLessThan(0.3);
    },
  );

  test.each([
    ['The device moved', { durationS: 9, rollDeg: 6, rollRateDegPerS: 2 }, 0],
    ['The device is not level', { durationS: 9, rollDeg: 13 }, 5],
  ])('says "%s" and stores nothing', async (expectedMessage, maneuver, delayS) => {
    const services = await renderPanel({ scenario: 'onTable' });
    services.simulator.replaceManeuvers([maneuver]);
    await advanceTime(delayS);

    await correctRoll();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readStoredState(services, 'calibration').levelTilt).toBeNull();
  });

  test('is refused in flight', async () => {
    await renderPanel({ scenario: 'track360' });
    await longPressAircraft();

    await pressButtons(ROLL_CORRECTION_ROW);

    expect(screen.getByText('Not possible in flight')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  test('stores nothing when it is cancelled', async () => {
    const services = await renderPanel({ scenario: 'onTable' });
    await longPressAircraft();
    await pressButtons(ROLL_CORRECTION_ROW, 'Start');

    await pressButtons('Cancel');
    await advanceTime(4);

    expect(readStoredState(services, 'calibration').levelTilt).toBeNull();
  });
});
