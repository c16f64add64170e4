import { format } from 'date-fns';
import { PALETTES } from '../../src/theme/palettes';
import {
  getPanelElement,
  readAttitude,
  readDigits,
  readPanelText,
  readStyle,
  readTape,
  readTapeLabels,
} from '../support/readPanel';
import { advanceTime, renderPanel } from '../support/renderApp';
import { pressButtons, selectOption } from '../support/userActions';

/** Presses an option on the Settings screen and returns to the panel. */
async function changeSetting(name) {
  await pressButtons('Settings');
  await selectOption(name);
  await pressButtons('Panel');
}

function renderLevelFlight(options = {}) {
  return renderPanel({ scenario: 'track360', ...options });
}

describe('units', () => {
  test('acceptance check 5: m/km/h shows converted altitude and speed', async () => {
    await renderLevelFlight();
    expect(readTape('altitude')).toMatchObject({ value: '3500', unit: 'ft' });
    expect(readTape('speed')).toMatchObject({ value: '100', unit: 'kt' });

    await changeSetting(/km\/h/);
    expect(readTape('altitude')).toMatchObject({ value: '1067', unit: 'm' });
    expect(readTape('speed')).toMatchObject({ value: '185', unit: 'km/h' });
  });

  test('metric tapes have their own scales', async () => {
    const flight = { maneuvers: [{ durationS: 60, verticalSpeedFpm: 500 }] };
    await renderPanel({ scenario: { flight }, settings: { units: 'm_kmh' } });

    expect(readTapeLabels('speed')).toEqual(['240', '220', '200', '160', '140']);
    expect(readTapeLabels('altitude')).toEqual(['1200', '1150', '1050', '1000']);
    expect(readDigits('vertical-speed')).toMatch(/^2\.[56]$/);
  });

  test('ft/mph converts the speed alone', async () => {
    await renderLevelFlight({ settings: { units: 'ft_mph' } });

    expect(readTape('speed')).toMatchObject({ value: '115', unit: 'mph' });
    expect(readTape('altitude')).toMatchObject({ value: '3500', unit: 'ft' });
  });
});

test.each(['day', 'night', 'nvc'])(
  'colour mode %s colours the ground and digits',
  async (colorMode) => {
    await renderLevelFlight({ settings: { colorMode } });
    const readPanelStyle = (testID) => readStyle(getPanelElement(testID));

    expect(readPanelStyle('horizon-ground').backgroundColor).toBe(PALETTES[colorMode].groundFill);
    expect(readPanelStyle('speed-readout').color).toBe(PALETTES[colorMode].textPrimary);
  },
);

describe('heading', () => {
  test('the true reference adds the variation', async () => {
    await renderLevelFlight();
    expect([readDigits('heading'), readPanelText('heading-tags')]).toEqual(['347', 'TRK MAG']);

    await changeSetting('True');
    expect([readDigits('heading'), readPanelText('heading-tags')]).toEqual(['000', 'TRK TRUE']);
  });

  test('the magnetic sensor shows the heading, which differs from the track in a crosswind', async () => {
    const flight = { wind: { fromTrueDeg: 270, speedKt: 20 } };
    await renderPanel({ scenario: { flight } });
    expect(Math.abs(readDigits('heading') - 358.3)).toBeLessThan(1);

    await changeSetting(/Magnetic sensor/);
    expect(Math.abs(readDigits('heading') - 347)).toBeLessThanOrEqual(2);
    expect(readPanelText('heading-tags')).toBe('HDG MAG');
  });
});

describe('clock', () => {
  test('it shows UTC by default', async () => {
    await renderLevelFlight();
    jest.setSystemTime(new Date('2027-01-10T17:42:00Z'));
    await advanceTime(2.5);

    expect(readPanelText('clock')).toMatch(/^17:42:0[12] UTC$/);
  });

  test('it shows local time when selected', async () => {
    await renderLevelFlight({ settings: { clockMode: 'local' } });

    expect(readPanelText('clock')).toBe(`${format(Date.now(), 'HH:mm:ss')} LOCAL`);
  });
});

describe('altimeter', () => {
  const LOW_PRESSURE_DAY = { flight: { seaLevelPressureHpa: 1005 } };

  test('the barometric source shows pressure altitude and its setting', async () => {
    await renderPanel({ scenario: LOW_PRESSURE_DAY });
    expect(readTape('altitude')).toMatchObject({ value: '3500', source: 'GPS', footer: null });

    await changeSetting(/^Baro/);
    expect(readTape('altitude')).toMatchObject({
      value: '3720',
      source: 'BARO',
      footer: '1013 hPa',
    });
  });

  test('the right setting gives the true altitude', async () => {
    const settings = { altSource: 'baro', qnhHpa: 1005, pressureUnit: 'inhg' };
    await renderPanel({ scenario: LOW_PRESSURE_DAY, settings });

    expect(readTape('altitude')).toMatchObject({ value: '3500', footer: '29.68 inHg' });
  });

  test('without a barometer the tape shows GPS, whatever the setting', async () => {
    await renderPanel({ scenario: 'noBarometer', settings: { altSource: 'baro' } });

    expect(readTape('altitude')).toMatchObject({ value: '3500', source: 'GPS', footer: null });
  });
});

test('a wind changes the speed and shows on the tape', async () => {
  await renderLevelFlight({ settings: { headingRef: 'true', windFromDeg: 180, windSpeed: 15 } });

  expect(readTape('speed')).toMatchObject({ value: '85', source: 'AS', footer: '180°/15' });
});

describe('trims', () => {
  test('the pitch zero moves the horizon and shows its cue', async () => {
    await renderPanel({ scenario: 'parked', calibration: { pitchZeroDeg: 4 } });

    expect(readAttitude().pitchDeg).toBeCloseTo(-4, 0);
    expect(readPanelText('pitch-trim')).toBe('+4.0°');
  });

  test('the roll offset turns the horizon and shows its cue', async () => {
    await renderPanel({ scenario: 'parked', calibration: { rollOffsetDeg: -3 } });

    expect(readAttitude().rollDeg).toBeCloseTo(3, 0);
    expect(readPanelText('roll-trim')).toBe('−3.0°');
  });

  test('the magnetic offset changes the heading and shows its cue', async () => {
    await renderLevelFlight({ calibration: { magHeadingOffsetDeg: 5 } });

    expect(readDigits('heading')).toBe('352');
    expect(readPanelText('heading-trim')).toBe('+5°');
  });

  test('a trim that does not apply shows no cue', async () => {
    await renderLevelFlight({
      settings: { headingRef: 'true' },
      calibration: { magHeadingOffsetDeg: 5, pitchZeroDeg: 4, pitchZeroMount: 'flat' },
    });

    expect(['pitch-trim', 'heading-trim'].map(readPanelText)).toEqual([null, null]);
  });
});
