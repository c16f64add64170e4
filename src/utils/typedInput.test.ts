import fc from 'fast-check';
import { parseAltimeterSetting, parseWindDirectionDeg, parseWindSpeedKt } from './typedInput';
import { UNIT_SETS } from './units';

describe('parseWindDirectionDeg', () => {
  test.each(['70', '070', '0070', ' 70 ', '70°', '70,0', '70.2'])('reads %j as 70', (text) => {
    expect(parseWindDirectionDeg(text)).toBe(70);
  });

  test.each(['0', '000', '360', '359.7'])('reads %j as 0', (text) => {
    expect(parseWindDirectionDeg(text)).toBe(0);
  });

  test.each(['', ' ', '361', '-10', 'west', '1e2', '0x10', '27 0', '1.2.3', '270 kt'])(
    'refuses %j',
    (text) => {
      expect(parseWindDirectionDeg(text)).toBeNull();
    },
  );
});

describe('parseWindSpeedKt', () => {
  test.each([
    ['ft_kt', '12', 12],
    ['ft_kt', '12,5', 12.5],
    ['ft_kt', '08KT', 8],
    ['ft_mph', '23 mph', 19.99],
    ['m_kmh', '37 km/h', 19.98],
  ])('in %s reads %j as %d kt', (units, text, expectedKt) => {
    expect(parseWindSpeedKt(text, UNIT_SETS[units].speed)).toBeCloseTo(expectedKt, 2);
  });

  test.each([
    ['ft_kt', 99],
    ['ft_mph', 113],
    ['m_kmh', 183],
  ])('in %s has a maximum of %d', (units, maximum) => {
    const unit = UNIT_SETS[units].speed;

    expect(parseWindSpeedKt(String(maximum), unit)).toBeLessThanOrEqual(99);
    expect(parseWindSpeedKt(String(maximum + 1), unit)).toBeNull();
  });

  test('refuses the symbol of another unit', () => {
    expect(parseWindSpeedKt('20 mph', UNIT_SETS.ft_kt.speed)).toBeNull();
  });
});

describe('parseAltimeterSetting', () => {
  test.each(['29.92', '29,92', '2992', '02992', ' 29.92 ', '29.92 inhg', '2992 inHg'])(
    'reads %j as 29.92 inHg',
    (text) => {
      expect(parseAltimeterSetting(text, 'inhg')).toEqual({
        qnhHpa: expect.closeTo(1013.21, 2),
        pressureUnit: 'inhg',
      });
    },
  );

  test.each([
    ['900', 900],
    ['0998', 998],
    ['1013,2', 1013.2],
    ['1080 hpa', 1080],
  ])('reads %j as %d hPa', (text, qnhHpa) => {
    expect(parseAltimeterSetting(text, 'hpa')).toEqual({ qnhHpa, pressureUnit: 'hpa' });
  });

  test.each([
    ['2992', 'hpa', 'inhg'],
    ['1013', 'inhg', 'hpa'],
  ])('takes the unit of %j from its value while %s is selected', (text, selectedUnit, expected) => {
    expect(parseAltimeterSetting(text, selectedUnit).pressureUnit).toBe(expected);
  });

  test('refuses "992" while inHg is selected, because it may mean 29.92', () => {
    expect(parseAltimeterSetting('992', 'inhg')).toBeNull();
  });

  test.each(['899', '1081', '26.57', '31.90', '2657', '3190', '29921', '299', '1013 inhg', '.'])(
    'refuses %j',
    (text) => {
      expect(parseAltimeterSetting(text, 'hpa')).toBeNull();
    },
  );

  test('never returns a pressure outside 900 to 1080 hPa', () => {
    const keypadText = fc.stringMatching(/^[0-3]?\d{0,3}[.,]?\d{0,3}$/);
    fc.assert(
      fc.property(keypadText, fc.constantFrom('hpa', 'inhg'), (text, selectedUnit) => {
        const setting = parseAltimeterSetting(text, selectedUnit);
        return setting === null || (setting.qnhHpa >= 900 && setting.qnhHpa <= 1080);
      }),
      { numRuns: 2000 },
    );
  });
});
