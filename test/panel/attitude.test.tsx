import { screen } from '@testing-library/react-native';
import { UPRIGHT_MOUNT } from '../../dev/scenarios';
import {
  getPanelElements,
  isDrawn,
  readAttitude,
  readFlags,
  readPanelText,
  readPanelTransform,
} from '../support/readPanel';
import { advanceTime, renderPanel } from '../support/renderApp';
import { tapAircraft } from '../support/userActions';

const PITCH_ZERO_HINT = /Tap the aircraft to zero the pitch/;

function countChevrons(direction) {
  return getPanelElements(`chevron-${direction}`).filter(isDrawn).length;
}

function isDecluttered() {
  return readPanelText('clock') === null;
}

async function flyAttitude(simulator, targets, durationS = 6) {
  simulator.replaceManeuvers([{ durationS: 60, ...targets }]);
  await advanceTime(durationS);
}

describe('pitch and roll', () => {
  test.each([
    { rollPointer: 'sky', pointerDeg: -20, scaleDeg: 0 },
    { rollPointer: 'ground', pointerDeg: 0, scaleDeg: -20 },
  ])(
    'acceptance check 2: a flat device rolled 20° right reads 20° on the $rollPointer pointer',
    async ({ rollPointer, pointerDeg, scaleDeg }) => {
      await renderPanel({ scenario: 'tableRoll', settings: { rollPointer } });
      await advanceTime(8);

      expect(Math.abs(readAttitude().rollDeg - 20)).toBeLessThan(2);
      expect(readPanelTransform('roll-pointer', 'rotate')).toBeCloseTo(pointerDeg, 0);
      expect(readPanelTransform('roll-scale', 'rotate')).toBeCloseTo(scaleDeg, 0);
    },
  );

  test('a step in roll reaches the horizon within 50 ms of simulated time', async () => {
    const { simulator } = await renderPanel({ scenario: 'onTable' });
    await flyAttitude(simulator, { bodyRatesDegPerS: { roll: 100 } }, 0.25);
    const expectedMinimumDeg = simulator.getTruth().rollDeg;
    await advanceTime(0.05);

    expect(expectedMinimumDeg).toBeGreaterThan(5);
    expect(readAttitude().rollDeg).toBeGreaterThanOrEqual(expectedMinimumDeg);
  });

  test('screen readers get the attitude in words', async () => {
    await renderPanel({ scenario: 'tableRoll' });
    await advanceTime(8);

    expect(
      screen.getByRole('img', { name: 'Attitude: nose level, 20° right bank' }),
    ).toBeOnTheScreen();
  });

  test('at rest the ball rolls to the low wing', async () => {
    await renderPanel({ scenario: 'tableRoll' });
    await advanceTime(8);

    expect(readPanelTransform('slip-ball', 'translateX')).toBeGreaterThan(30);
  });

  test('a flat mount shows where its nose is', async () => {
    await renderPanel({ scenario: 'onTable' });

    expect(readPanelTransform('nose-arrow', 'rotate')).toBe(270);
  });
});

describe('upsets', () => {
  test('chevrons point down to the horizon above 30° of pitch', async () => {
    const { simulator } = await renderPanel({ scenario: 'track360' });
    await flyAttitude(simulator, { pitchDeg: 26 });
    expect(countChevrons('down')).toBe(0);

    await flyAttitude(simulator, { pitchDeg: 34 });
    expect(countChevrons('down')).toBeGreaterThan(0);
  });

  test('chevrons point up to the horizon below -15° of pitch', async () => {
    const { simulator } = await renderPanel({ scenario: 'track360' });
    await flyAttitude(simulator, { pitchDeg: -12 });
    expect(countChevrons('up')).toBe(0);

    await flyAttitude(simulator, { pitchDeg: -18 });
    expect(countChevrons('up')).toBeGreaterThan(0);
  });

  test('secondary items hide beyond 65° of bank and return within 60°', async () => {
    const { simulator } = await renderPanel({ scenario: 'track360' });
    const results = [];
    for (const rollDeg of [62.5, 69, 62.5, 56]) {
      await flyAttitude(simulator, { rollDeg }, 5);
      results.push(isDecluttered());
    }

    expect(results).toEqual([false, true, true, false]);
  });
});

describe('pitch zero', () => {
  test('a leaning mount on the ground shows the hint instead of an upset', async () => {
    const flight = {
      initialState: { speedKt: 0, isOnGround: true },
      mount: { ...UPRIGHT_MOUNT, pitchDeg: -35 },
    };
    await renderPanel({ scenario: { flight } });

    expect(screen.getByText(PITCH_ZERO_HINT)).toBeOnTheScreen();
    expect(countChevrons('up')).toBe(0);
    expect(isDecluttered()).toBe(false);
  });

  test('the tap ends the hint', async () => {
    await renderPanel({ scenario: 'untrimmedMountParked' });
    await tapAircraft();
    await advanceTime(0.25);

    expect(screen.queryByText(PITCH_ZERO_HINT)).toBeNull();
  });

  test('a device that is tilted after a level alignment shows no hint', async () => {
    const { simulator } = await renderPanel({ scenario: 'onTable' });
    await flyAttitude(simulator, { bodyRatesDegPerS: { pitch: 10 } }, 2);

    expect(readAttitude().pitchDeg).toBeGreaterThan(15);
    expect(screen.queryByText(PITCH_ZERO_HINT)).toBeNull();
  });

  test('in flight SET PITCH ZERO replaces the chevrons', async () => {
    const mount = { ...UPRIGHT_MOUNT, pitchDeg: -25 };
    await renderPanel({ scenario: { flight: { mount } } });
    await advanceTime(15);

    expect(readFlags()).toContain('SET PITCH ZERO Fly level, then tap the aircraft');
    expect(countChevrons('up')).toBe(0);
  });
});
