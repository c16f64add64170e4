import { fireEvent, screen } from '@testing-library/react-native';
import { readTape } from '../support/readPanel';
import { advanceTime, readStoredState, renderPanel } from '../support/renderApp';
import { pressButtons, selectOption } from '../support/userActions';

const DIRECTION_ROW = /^Direction, /;
const SPEED_ROW = /^Speed, /;
const ALTIMETER_ROW = /^Altimeter setting, /;

/** Opens the sheet behind the Settings row, and returns a reader of the stored settings. */
async function openSheet(rowName, settings = {}) {
  const services = await renderPanel({ scenario: 'track360', settings });
  await pressButtons('Settings', rowName);
  return () => readStoredState(services, 'settings');
}

function typeOnKeypad(text) {
  for (const key of text) {
    fireEvent.press(screen.getByLabelText(key === '.' ? 'Decimal point' : key));
  }
}

async function enterValue(text) {
  typeOnKeypad(text);
  await pressButtons('Set');
}

describe('wind', () => {
  test('acceptance check 4: wind 360/20 at 100 kt on track 360 shows 120 kt', async () => {
    await openSheet(DIRECTION_ROW);
    expect(readTape('speed').value).toBe('100');

    await enterValue('36020');
    await pressButtons('Back');
    await advanceTime(3);

    expect(readTape('speed')).toMatchObject({ value: '120', source: 'AS', unit: 'kt' });
  });

  test('stores a direction of 360 as 0', async () => {
    const readSettings = await openSheet(DIRECTION_ROW, { windFromDeg: 90 });

    await enterValue('360');

    expect(readSettings().windFromDeg).toBe(0);
  });

  test('stores neither value when the direction is out of range', async () => {
    const readSettings = await openSheet(DIRECTION_ROW, { windFromDeg: 90, windSpeed: 5 });

    await enterValue('36120');

    expect(screen.getByText('Enter a direction from 000 to 360°.')).toBeOnTheScreen();
    expect(readSettings()).toMatchObject({ windFromDeg: 90, windSpeed: 5 });
  });

  test.each([
    ['ft_kt', '100', 'Enter a speed from 0 to 99 kt.'],
    ['ft_mph', '114', 'Enter a speed from 0 to 113 mph.'],
    ['m_kmh', '184', 'Enter a speed from 0 to 183 km/h.'],
  ])('in %s refuses a speed of %s and names the range', async (units, text, expectedMessage) => {
    const readSettings = await openSheet(SPEED_ROW, { units, windSpeed: 5 });

    await enterValue(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readSettings().windSpeed).toBe(5);
  });

  test('stores a speed typed in km/h in knots', async () => {
    const readSettings = await openSheet(SPEED_ROW, { units: 'm_kmh' });

    await enterValue('37');

    expect(readSettings().windSpeed).toBeCloseTo(37 / 1.852, 6);
  });

  test('does not drift when the sheet is confirmed in other units', async () => {
    const readSettings = await openSheet(SPEED_ROW, { windSpeed: 13 });
    await pressButtons('Set');

    for (const unitName of ['ft · mph', 'm · km/h', 'ft · kt']) {
      await selectOption(unitName);
      await pressButtons(SPEED_ROW, 'Set');
    }

    expect(readSettings().windSpeed).toBe(13);
  });

  test('labels the direction with the heading reference', async () => {
    await openSheet(DIRECTION_ROW, { windFromDeg: 70, headingRef: 'true' });

    await pressButtons('Close');

    expect(screen.getByText('070° TRUE')).toBeOnTheScreen();
  });

  test('steps the direction through north', async () => {
    const readSettings = await openSheet(DIRECTION_ROW, { windFromDeg: 0 });

    await pressButtons('Decrease Direction');

    expect(readSettings().windFromDeg).toBe(350);
  });

  test('sets a calm wind with one key, and undoes it', async () => {
    const readSettings = await openSheet(DIRECTION_ROW, { windFromDeg: 270, windSpeed: 12 });

    await pressButtons('Calm');
    expect(readSettings().windSpeed).toBe(0);
    await pressButtons('Undo');
    expect(readSettings()).toMatchObject({ windFromDeg: 270, windSpeed: 12 });
  });
});

describe('altimeter setting', () => {
  test('moves the barometric altitude at once', async () => {
    await openSheet(ALTIMETER_ROW, { altSource: 'baro' });

    await enterValue('1023');
    await advanceTime(3);

    expect(Number(readTape('altitude').value)).toBeCloseTo(3760, -1.5);
  });

  test('reads 3012 as 30.12 inHg', async () => {
    await openSheet(ALTIMETER_ROW);

    await enterValue('3012');

    expect(screen.getByText('30.12 inHg')).toBeOnTheScreen();
  });

  test('accepts text from a hardware keyboard', async () => {
    const readSettings = await openSheet(ALTIMETER_ROW);

    fireEvent.changeText(screen.getByLabelText('QNH'), ' 0998,5 hpa ');
    fireEvent(screen.getByLabelText('QNH'), 'submitEditing');
    await advanceTime(0.1);

    expect(readSettings().qnhHpa).toBe(998.5);
  });

  test.each([
    ['hpa', '899', 'Enter a setting from 900 to 1080 hPa.'],
    ['inhg', '31.9', 'Enter a setting from 26.58 to 31.89 inHg.'],
  ])('in %s refuses %s and names the range', async (pressureUnit, text, expectedMessage) => {
    const readSettings = await openSheet(ALTIMETER_ROW, { pressureUnit, qnhHpa: 1020 });

    await enterValue(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readSettings().qnhHpa).toBe(1020);
  });

  test('steps by 0.01 inHg', async () => {
    await openSheet(ALTIMETER_ROW);

    await selectOption('inHg');
    await pressButtons('Increase QNH', 'Increase QNH', 'Close');

    expect(screen.getByText('29.94 inHg')).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  test('is deleted back into the previous field', async () => {
    const readSettings = await openSheet(DIRECTION_ROW);
    typeOnKeypad('279');

    await pressButtons('Delete last digit');
    await enterValue('0');

    expect(readSettings().windFromDeg).toBe(270);
  });

  test('starts again after a refusal', async () => {
    const readSettings = await openSheet(DIRECTION_ROW);
    await enterValue('400');

    await enterValue('040');

    expect(readSettings().windFromDeg).toBe(40);
  });

  test('is kept after "Keep editing"', async () => {
    await openSheet(DIRECTION_ROW);
    typeOnKeypad('27');

    await pressButtons('Close', 'Keep editing');

    expect(screen.getByLabelText('Direction')).toHaveDisplayValue('27');
  });

  test('is not stored after "Discard"', async () => {
    const readSettings = await openSheet(DIRECTION_ROW, { windFromDeg: 90 });
    typeOnKeypad('27');

    await pressButtons('Close', 'Discard');

    expect(screen.queryByLabelText('Direction')).toBeNull();
    expect(readSettings().windFromDeg).toBe(90);
  });
});
