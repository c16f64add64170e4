import {
  AT_REST,
  BIASED_SENSORS,
  COCKPIT_SENSORS,
  FLAT_MOUNT,
  NO_GPS,
  TURNING_FLIGHT,
  UPRIGHT_MOUNT,
} from './support/flightPlans';
import { SimulatedFlight } from './support/SimulatedFlight';

const UNTRIMMED = { settings: { trims: { pitchZeroDeg: 0, rollOffsetDeg: 0 } } };

describe('mount detection', () => {
  test.each([
    { pitchDeg: 0, expectedKind: 'flat' },
    { pitchDeg: 13, expectedKind: 'flat' },
    { pitchDeg: 17, expectedKind: 'upright' },
    { pitchDeg: 60, expectedKind: 'upright' },
  ])('a device $pitchDeg° from horizontal is $expectedKind', ({ pitchDeg, expectedKind }) => {
    const mount = { kind: 'flat', screenRotationDeg: 0, pitchDeg };
    const flight = new SimulatedFlight({ initialState: AT_REST, mount }).flyUntil(11);
    expect(flight.getRow(11).mount.kind).toBe(expectedKind);
  });

  test('the nose of a flat device points to the top edge, which is left at rotation 90', () => {
    const flight = new SimulatedFlight({ initialState: AT_REST, mount: FLAT_MOUNT }).flyUntil(1);
    expect(flight.getRow(1).mount.noseScreenAngleDeg).toBe(270);
  });

  test('turning the nose by 90° makes a right bank read as nose-down', () => {
    const maneuvers = [{ durationS: 12 }, { durationS: 10, rollDeg: 20 }];
    const flight = new SimulatedFlight({ initialState: AT_REST, mount: FLAT_MOUNT, maneuvers });
    flight.flyUntil(5).pipeline.rotateFlatNose();
    const row = flight.flyUntil(20).getRow(20);
    expect(row.mount.noseScreenAngleDeg).toBe(0);
    expect(row.pitchDeg).toBeCloseTo(-20, 0);
  });

  test('the mount object stays the same while nothing changes', () => {
    const flight = new SimulatedFlight(TURNING_FLIGHT).flyUntil(30);
    expect(flight.getRow(30).mount).toBe(flight.getRow(1).mount);
  });

  test.each([3, 20])('a device that is mounted on the ground at %d s is detected', (durationS) => {
    const flight = new SimulatedFlight({
      initialState: AT_REST,
      sensorErrors: BIASED_SENSORS,
      mount: FLAT_MOUNT,
      maneuvers: [{ durationS }, { durationS: 2, mount: UPRIGHT_MOUNT }, { durationS: 20 }],
    }).flyUntil(35);
    expect(flight.getRow(35)).toMatchObject({ status: 'valid', mount: { kind: 'upright' } });
    expect(flight.getRow(35).tiltErrorDeg).toBeLessThan(1);
  });

  test('a flat device that is rolled by 45° on a table stays flat', () => {
    const maneuvers = [{ durationS: 12 }, { durationS: 20, rollDeg: 45 }];
    const plan = { initialState: AT_REST, mount: FLAT_MOUNT, outages: NO_GPS, maneuvers };
    expect(new SimulatedFlight(plan).flyUntil(30).getWorstErrorDeg(11)).toBeLessThan(1);
  });

  test('a device that is moved during an alignment in flight is detected', () => {
    const flight = new SimulatedFlight({
      sensorErrors: COCKPIT_SENSORS,
      mount: FLAT_MOUNT,
      maneuvers: [{ durationS: 3 }, { durationS: 2, mount: UPRIGHT_MOUNT }, { durationS: 30 }],
    }).flyUntil(35);
    expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
    expect(flight.getWorstErrorDeg(25)).toBeLessThan(2);
  });

  test('turning a tablet in flight needs no realignment', () => {
    const portrait = { kind: 'upright', screenRotationDeg: 0 };
    const flight = new SimulatedFlight({
      sensorErrors: COCKPIT_SENSORS,
      maneuvers: [
        { durationS: 30 },
        { durationS: 1, mount: portrait },
        { durationS: 5 },
        { durationS: 20, rollDeg: 20 },
      ],
    });
    flight.flyUntil(31.2).pipeline.setScreenRotation(0);
    flight.flyUntil(55);
    expect(flight.getWorstErrorDeg(33)).toBeLessThan(1.5);
    expect(flight.getStatuses(36)).toEqual(['valid']);
  });
});

describe('trims', () => {
  test('a mount that leans 25° shows no false pitch in a 45° bank', () => {
    const flight = new SimulatedFlight({
      mount: { ...UPRIGHT_MOUNT, pitchDeg: -25 },
      maneuvers: [{ durationS: 20 }, { durationS: 40, rollDeg: 45 }],
    }).flyUntil(60);
    expect(flight.getWorstErrorDeg(15)).toBeLessThan(1);
  });

  test('with wings level the trims are subtracted', () => {
    const settings = { trims: { pitchZeroDeg: 4, rollOffsetDeg: -3 } };
    const row = new SimulatedFlight({ initialState: AT_REST }, { settings })
      .flyUntil(12)
      .getRow(12);
    expect(row.pitchDeg).toBeCloseTo(-4, 0);
    expect(row.rollDeg).toBeCloseTo(3, 0);
  });

  test.each([0, 30])('the leveling pitch zero makes the pitch 0 in a %d° bank', (rollDeg) => {
    const flight = new SimulatedFlight(
      {
        mount: { ...UPRIGHT_MOUNT, pitchDeg: -25, yawDeg: 15 },
        maneuvers: [{ durationS: 15 }, { durationS: 20, rollDeg: -30 }, { durationS: 20, rollDeg }],
      },
      UNTRIMMED,
    ).flyUntil(50.2);
    flight.setPitchZero(flight.getRow(50.2).levelingPitchZeroDeg);
    expect(Math.abs(flight.flyUntil(50.3).getRow(50.3).pitchDeg)).toBeLessThan(0.1);
  });

  test.each([-20, 15])('a mount yaw of %d° is learned without misleading', (yawDeg) => {
    const flight = new SimulatedFlight({
      ...TURNING_FLIGHT,
      mount: { ...UPRIGHT_MOUNT, yawDeg },
    }).flyUntil(120);
    expect(flight.getWorstValidErrorDeg()).toBeLessThan(5);
    expect(flight.getWorstErrorDeg(60)).toBeLessThan(2);
  });
});

describe('the pitch zero warning', () => {
  const createFlight = (pitchDeg, plan = TURNING_FLIGHT) =>
    new SimulatedFlight({ ...plan, mount: { ...UPRIGHT_MOUNT, pitchDeg } }, UNTRIMMED);

  test('is raised in flight on an untrimmed 25° mount', () => {
    expect(createFlight(-25).flyUntil(15).getRow(15).isPitchZeroSuspect).toBe(true);
  });

  test('clears when the pitch zero is set', () => {
    const flight = createFlight(-25).flyUntil(15);
    flight.setPitchZero(-25);
    expect(
      flight
        .flyUntil(60)
        .getRows(15.1)
        .some((row) => row.isPitchZeroSuspect),
    ).toBe(false);
  });

  test('is not raised on a 6° mount', () => {
    expect(
      createFlight(6)
        .flyUntil(80)
        .rows.some((row) => row.isPitchZeroSuspect),
    ).toBe(false);
  });

  test('is not raised by a steep climb', () => {
    const flight = createFlight(0, {
      maneuvers: [{ durationS: 15 }, { durationS: 40, pitchDeg: 25 }],
    });
    expect(flight.flyUntil(55).rows.some((row) => row.isPitchZeroSuspect)).toBe(false);
  });

  test('is not raised on the ground', () => {
    const flight = createFlight(-25, { initialState: AT_REST }).flyUntil(30);
    expect(flight.getRow(30).isPitchZeroSuspect).toBe(false);
  });
});
