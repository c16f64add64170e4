import { wrapDegrees180 } from '../../src/utils/angles';
import { M_PER_S_PER_FPM } from '../../src/utils/units';
import { UPRIGHT_MOUNT } from './support/flightPlans';
import { SimulatedFlight } from './support/SimulatedFlight';

test.each([500, -1200])(
  'barometric vertical speed is within 50 fpm of %d fpm',
  (verticalSpeedFpm) => {
    const flight = new SimulatedFlight(
      {
        sensorErrors: { barometerNoiseHpa: 0.02 },
        maneuvers: [{ durationS: 90, verticalSpeedFpm }],
      },
      { settings: { altitudeSource: 'baro' } },
    ).flyUntil(90);
    for (const { state } of flight.getRows(15)) {
      const errorFpm = state.altitude.verticalSpeedMPerS / M_PER_S_PER_FPM - verticalSpeedFpm;
      expect(Math.abs(errorFpm)).toBeLessThan(50);
    }
  },
);

test.each([0, 90, 225])(
  'the magnetic heading of %d° does not swing with bank or pitch',
  (headingTrueDeg) => {
    const flight = new SimulatedFlight(
      {
        initialState: { speedKt: 0, isOnGround: true, headingTrueDeg },
        magneticVariationDeg: 0,
        mount: { ...UPRIGHT_MOUNT, pitchDeg: -20 },
        maneuvers: [
          { durationS: 12 },
          { durationS: 5, rollDeg: 45 },
          { durationS: 8, rollDeg: -45, pitchDeg: 20 },
          { durationS: 8, pitchDeg: -20 },
        ],
      },
      { settings: { headingSource: 'magnetometer', headingReference: 'magnetic' } },
    ).flyUntil(33);
    for (const { state } of flight.getRows(11)) {
      expect(Math.abs(wrapDegrees180(state.heading.headingDeg - headingTrueDeg))).toBeLessThan(2);
    }
  },
);
