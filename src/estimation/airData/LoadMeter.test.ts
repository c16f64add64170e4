import { LoadMeter } from './LoadMeter';

/** Feeds 100 Hz samples, with device axes equal to aircraft axes, and returns each G load. */
function feedSamples(meter, durationS, getSpecificForceG) {
  meter.setDeviceToAircraft([0, 0, 0, 1]);
  return Array.from({ length: durationS * 100 }, (_, sampleIndex) => {
    const timestampS = sampleIndex / 100;
    return meter.addSample({ timestampS, x: 0, y: 0, ...getSpecificForceG(timestampS) });
  });
}

test('at rest the ball rolls toward the low right wing', () => {
  const meter = new LoadMeter();
  feedSamples(meter, 1, () => ({ y: -0.1, z: -0.995 }));
  expect(meter.getState(1).slipG).toBeCloseTo(0.1);
});

test('the ball stops at 0.2 g', () => {
  const meter = new LoadMeter();
  feedSamples(meter, 1, () => ({ y: 0.5, z: -0.87 }));
  expect(meter.getState(1).slipG).toBe(-0.2);
});

test('vibration of 0.5 g at 40 Hz changes the G load by less than 0.1', () => {
  const gLoads = feedSamples(new LoadMeter(), 1, (timeS) => ({
    z: -1 + 0.5 * Math.sin(2 * Math.PI * 40 * timeS),
  }));
  expect(Math.max(...gLoads)).toBeLessThan(1.1);
});

test('3.5 g for 0.3 s stays above 3 g for more than 0.2 s', () => {
  const gLoads = feedSamples(new LoadMeter(), 1, (timeS) => ({
    z: timeS >= 0.5 && timeS < 0.8 ? -3.5 : -1,
  }));
  expect(gLoads.filter((gLoad) => gLoad > 3).length).toBeGreaterThan(21);
});

test('the values are removed when the accelerometer stops', () => {
  const meter = new LoadMeter();
  feedSamples(meter, 1, () => ({ z: -1 }));
  expect(meter.getState(1.6)).toEqual({ gLoad: null, slipG: null });
});
