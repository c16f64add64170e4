import { detectUpset } from './attitudeCues';

function detectUpsetSequence(attitudes) {
  let isUpset = false;
  return attitudes.map((attitude) => {
    isUpset = detectUpset(isUpset, { attitude: { pitchDeg: 0, rollDeg: 0, ...attitude } });
    return isUpset;
  });
}

test.each([
  ['pitchDeg', [30, 30.1, 25.1, 25]],
  ['pitchDeg', [-20, -20.1, -15.1, -15]],
  ['rollDeg', [65, 65.1, 60.1, 60]],
  ['rollDeg', [-65, -65.1, -60.1, -60]],
])('an upset starts and ends at different limits: %s %j', (name, anglesDeg) => {
  const attitudes = anglesDeg.map((angleDeg) => ({ [name]: angleDeg }));

  expect(detectUpsetSequence(attitudes)).toEqual([false, true, true, false]);
});

test('an attitude failure ends an upset', () => {
  const attitudes = [{ rollDeg: 90 }, { rollDeg: null, pitchDeg: null }];

  expect(detectUpsetSequence(attitudes)).toEqual([true, false]);
});
