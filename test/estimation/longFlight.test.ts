import { runScript } from './support/runScript';

test('every hour of a 6 h flight is finite and within the targets', () => {
  const scores = JSON.parse(runScript('test/estimation/support/flyLongFlight.ts').stdout);
  expect(scores).toHaveLength(6);
  for (const { rmsErrorDeg, worstErrorDeg, misleadingS, availability } of scores) {
    // JSON turns NaN into null, which these matchers reject.
    expect(rmsErrorDeg).toBeLessThanOrEqual(1.6);
    expect(worstErrorDeg).toBeLessThanOrEqual(3.5);
    expect(misleadingS).toBe(0);
    expect(availability).toBeGreaterThanOrEqual(0.9);
  }
}, 300_000);
