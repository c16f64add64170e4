/** Flies for 6 h with a drifting gyro and a 40 min GPS outage, and prints each hour's score as JSON. */
import { scoreComparisons } from '../../../scripts/replay/scoreFlight';
import { COCKPIT_SENSORS, TURNING_FLIGHT } from './flightPlans';
import { SimulatedFlight } from './SimulatedFlight';

const HOUR_S = 3600;

const flight = new SimulatedFlight(
  {
    ...TURNING_FLIGHT,
    maneuvers: [...(TURNING_FLIGHT.maneuvers ?? []), { durationS: 1500 }],
    sensorErrors: { ...COCKPIT_SENSORS, gyroBiasDriftDegPerSPerMinute: [0.002, -0.001, 0.001] },
    outages: [{ sensor: 'gps', startS: 3.2 * HOUR_S, endS: 3.2 * HOUR_S + 2400 }],
  },
  { rowIntervalS: 1 },
).flyUntil(6 * HOUR_S);

const scores = [0, 1, 2, 3, 4, 5].map((hour) => {
  const rows = flight.getRows(hour * HOUR_S, (hour + 1) * HOUR_S);
  return scoreComparisons(
    rows.map((row) => ({ ...row, timestampS: row.timeS })),
    30,
  );
});
console.log(JSON.stringify(scores));
