import {
  getPanelElement,
  isDrawn,
  readDigits,
  readPanelTransform,
  readTape,
  readTapeLabels,
} from '../support/readPanel';
import { advanceTime, renderPanel } from '../support/renderApp';
import { pressButtons } from '../support/userActions';

const TRUE_HEADING = { headingRef: 'true' };

async function collectValues(readValue, durationS, intervalS) {
  const values = [];
  for (let index = 0; index < durationS / intervalS; index++) {
    await advanceTime(intervalS);
    values.push(readValue());
  }
  return values;
}

describe('heading tape', () => {
  test('a turn through north takes the shortest arc', async () => {
    const flight = {
      initialState: { headingTrueDeg: 357 },
      maneuvers: [{ durationS: 11 }, { durationS: 60, turnRateDegPerS: 1 }],
    };
    await renderPanel({ scenario: { flight }, settings: TRUE_HEADING });
    const headings = await collectValues(() => readDigits('heading'), 7, 0.1);

    expect([...new Set(headings)].slice(0, 6)).toEqual(['357', '358', '359', '000', '001', '002']);
  });

  test('359.6° reads 000, between labels from both sides of north', async () => {
    const flight = {
      initialState: { headingTrueDeg: 359.6 },
      sensorErrors: { gpsVelocityNoiseMPerS: 0 },
    };
    await renderPanel({ scenario: { flight }, settings: TRUE_HEADING });

    expect(readDigits('heading')).toBe('000');
    expect(readTapeLabels('heading')).toEqual(['330', '340', '020', '030']);
  });

  test('the cardinal directions are letters', async () => {
    const flight = { initialState: { headingTrueDeg: 340 } };
    await renderPanel({ scenario: { flight }, settings: TRUE_HEADING });

    expect(readTapeLabels('heading')).toEqual(['310', '320', 'N', '010']);
  });

  test('without a track it shows "---" and no labels', async () => {
    await renderPanel({ scenario: 'parked' });

    expect(readDigits('heading')).toBe('---');
    expect(readTapeLabels('heading')).toEqual([]);
  });
});

describe('speed tape', () => {
  test('at rest it shows ground speed and no negative label', async () => {
    await renderPanel({ scenario: 'parked' });

    expect(readTape('speed')).toMatchObject({ value: '0', source: 'GS' });
    expect(readTapeLabels('speed')).toEqual(['20', '10']);
  });

  test('the trend bar points up while the speed rises, and is absent before', async () => {
    const { simulator } = await renderPanel({ scenario: 'track360' });
    expect(isDrawn(getPanelElement('speed-trend'))).toBe(false);

    simulator.replaceManeuvers([{ durationS: 60, speedKt: 140 }]);
    await advanceTime(5);
    expect(readPanelTransform('speed-trend', 'translateY')).toBeLessThan(-10);
  });
});

describe('altitude tape', () => {
  test.each([
    [45_000, ['45200', '45100', '44900', '44800', '44700']],
    [-1000, ['-800', '-900', '-1100', '-1200', '-1300']],
  ])('it shows %i ft', async (altitudeFt, expectedLabels) => {
    await renderPanel({ scenario: { flight: { initialState: { altitudeFt } } } });

    expect(readDigits('altitude')).toBe(String(altitudeFt));
    expect(readTapeLabels('altitude')).toEqual(expectedLabels);
  });

  test('it moves evenly between fixes in a steady climb', async () => {
    const flight = { maneuvers: [{ durationS: 60, verticalSpeedFpm: 1200 }] };
    await renderPanel({ scenario: { flight }, settings: { units: 'm_kmh' } });
    const altitudesM = await collectValues(() => Number(readDigits('altitude')), 3, 0.25);
    const stepsM = altitudesM.slice(1).map((altitudeM, index) => altitudeM - altitudesM[index]);

    // 1,200 fpm is 1.5 m in 0.25 s; without smoothing the steps would be 0 and 6 m.
    expect(new Set(stepsM)).toEqual(new Set([1, 2]));
  });
});

test('beyond full scale the vertical speed pointer stops and its digits continue', async () => {
  const flight = { maneuvers: [{ durationS: 60, verticalSpeedFpm: -2200 }] };
  const { simulator } = await renderPanel({ scenario: { flight } });
  const fullScaleOffset = readPanelTransform('vertical-speed-pointer', 'translateY');
  simulator.replaceManeuvers([{ durationS: 60, verticalSpeedFpm: -3000 }]);
  await advanceTime(10);

  expect(readDigits('vertical-speed')).toBe('-3000');
  expect(readPanelTransform('vertical-speed-pointer', 'translateY')).toBe(fullScaleOffset);
});

describe('G load', () => {
  async function renderPanelAfterGust() {
    const { simulator } = await renderPanel({ scenario: 'track360' });
    simulator.replaceManeuvers([{ durationS: 0.5, gustLoadG: 1.5 }, { durationS: 60 }]);
    await advanceTime(12);
  }

  test('the peak stays after a gust', async () => {
    await renderPanelAfterGust();

    expect(readDigits('current-load')).toBe('1.0');
    expect(Number(readDigits('peak-load'))).toBeCloseTo(2.5, 0);
  });

  test('a tap resets the peak', async () => {
    await renderPanelAfterGust();
    await pressButtons('Reset the peak G load');

    expect(readDigits('peak-load')).toBe('1.0');
  });
});
