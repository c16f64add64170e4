import { fireEvent, screen, within } from '@testing-library/react-native';
import { Geodesic } from 'geographiclib-geodesic';
import { readMapScene } from '../support/readMap';
import { INCLUDE_HIDDEN, readTransform } from '../support/readPanel';
import {
  advanceTime,
  renderPanel,
  restartApp,
  TABLET_PORTRAIT_WINDOW,
  waitForAlignment,
} from '../support/renderApp';
import { pressButton, pressButtons } from '../support/userActions';

const PALO_ALTO = [37.4611, -122.115];
const SAN_FRANCISCO_INTERNATIONAL = [37.6198, -122.3748];
const PALO_ALTO_VARIATION_DEG = 12.7;
const REFERENCE = Geodesic.WGS84.Inverse(...PALO_ALTO, ...SAN_FRANCISCO_INTERNATIONAL);
const IN_SOUTHERN_MEXICO = { flight: { initialState: { latitudeDeg: 15, longitudeDeg: -92.4 } } };

const renderParkedTablet = (settings) =>
  renderPanel({ scenario: 'parked', window: TABLET_PORTRAIT_WINDOW, settings });
const getCodeField = () => screen.getByLabelText('Airport code');

function openSheet() {
  return pressButtons(/^(Nearest airport$|Airport \w+,)/);
}

async function enterCode(text) {
  fireEvent.changeText(getCodeField(), text);
  fireEvent(getCodeField(), 'submitEditing');
  await advanceTime(0.25);
}

async function pressKeys(...names) {
  fireEvent(getCodeField(), 'focus');
  names.forEach(pressButton);
  await advanceTime(0.25);
}

function readGuidance() {
  const pattern = /^BRG (\d{3})° DIST ([\d.]+) (NM|km)$/;
  const [, bearing, distance, unit] = pattern.exec(screen.getByText(pattern).props.children);
  return { bearingDeg: Number(bearing), distance: Number(distance), unit };
}

describe('the code field of the map pane', () => {
  test('acceptance check 6: bearing and distance match a reference within 1° and 0.1 NM', async () => {
    await renderParkedTablet();
    await enterCode('KSFO');
    const { bearingDeg, distance, unit } = readGuidance();
    const expectedBearingDeg = REFERENCE.azi1 + 360 - PALO_ALTO_VARIATION_DEG;
    expect(Math.abs(bearingDeg - expectedBearingDeg)).toBeLessThanOrEqual(1);
    expect(Math.abs(distance - REFERENCE.s12 / 1852)).toBeLessThanOrEqual(0.1);
    expect(unit).toBe('NM');
    expect(readMapScene().destination.ident).toBe('KSFO');
  });

  test('acceptance check 7: ZZZZ shows "Airport not found" and draws no line', async () => {
    await renderParkedTablet({ lastAirportCode: 'KSFO' });
    await enterCode('ZZZZ');
    expect(screen.getByText('Airport not found')).toBeOnTheScreen();
    expect(readMapScene().destination).toBeNull();
  });

  test('follows the true reference and the metric units', async () => {
    await renderParkedTablet({ headingRef: 'true', units: 'm_kmh', lastAirportCode: 'KSFO' });
    expect(readGuidance()).toEqual({
      bearingDeg: Math.round(REFERENCE.azi1 + 360),
      distance: expect.closeTo(REFERENCE.s12 / 1000, 0),
      unit: 'km',
    });
    expect(screen.getByText(/Elev 4 m · Rwy 3618 m/)).toBeOnTheScreen();
  });

  test('resolves a lower-case code with spaces, and names the airport', async () => {
    await renderParkedTablet();
    await enterCode(' sfo ');
    expect(getCodeField()).toHaveDisplayValue('KSFO');
    expect(screen.getByText(/^San Francisco International ·/)).toBeOnTheScreen();
  });

  test('says what is accepted for an invalid code, and keeps the selection', async () => {
    await renderParkedTablet({ lastAirportCode: 'KSFO' });
    for (const text of ['KP', 'KPAOX', 'K-PA']) {
      await enterCode(text);
      expect(screen.getByText('Use 3–4 letters or digits')).toBeOnTheScreen();
    }
    expect(readMapScene().destination.ident).toBe('KSFO');
  });
});

describe('the keypad', () => {
  beforeEach(async () => {
    await renderPanel({ settings: { lastAirportCode: 'KSFO' } });
    await openSheet();
  });

  test('replaces the system keyboard', () => {
    expect(getCodeField()).toHaveProp('showSoftInputOnFocus', false);
  });

  test('selects at the fourth character and closes', async () => {
    await pressKeys('K', 'S', 'Q', 'Delete character', 'J', 'C');
    expect(getCodeField()).toHaveDisplayValue('KSJC');
    expect(screen.queryByLabelText('Airport code keypad')).toBeNull();
  });

  test('selects a three-character code with Go', async () => {
    await pressKeys('E', '123', '1', '6', 'Go');
    expect(screen.getByRole('button', { name: 'Clear E16' })).toBeOnTheScreen();
  });

  test('keeps the selection when it is closed on a three-character match', async () => {
    await pressKeys('O', 'A', 'K', 'Close keypad');
    expect(getCodeField()).toHaveDisplayValue('KSFO');
  });

  test('starts a new code after one that was not found', async () => {
    await pressKeys('Z', 'Z', 'Z', 'Z', 'K');
    expect(getCodeField()).toHaveDisplayValue('K');
  });
});

describe('the chip and the sheet', () => {
  test('list the ten nearest airports, nearest first', async () => {
    await renderPanel();
    await openSheet();
    const rows = screen.getAllByRole('radio');
    expect(rows).toHaveLength(10);
    expect(rows[0]).toHaveTextContent(/^KPAO03\d° 4\.\d NMPalo AltoElev 4 ft · Rwy 2441 ft$/);
  });

  test('select an airport and return to the panel in one tap', async () => {
    await renderPanel();
    await openSheet();
    fireEvent.press(screen.getByText('San Carlos'));
    expect(screen.getByRole('button', { name: /^Airport KSQL, San Carlos/ })).toBeOnTheScreen();
  });

  test('point the arrow relative to the track', async () => {
    const eastbound = { flight: { initialState: { headingTrueDeg: 90 } } };
    await renderPanel({ scenario: eastbound, settings: { lastAirportCode: 'KSEA' } });
    const arrow = screen.getByTestId('bearing-arrow', INCLUDE_HIDDEN);
    expect(readTransform(arrow, 'rotate')).toBeCloseTo(-90, -1);
  });

  test('clear the selection', async () => {
    await renderPanel({ settings: { lastAirportCode: 'KSFO' } });
    await openSheet();
    pressButton('Clear KSFO');
    expect(screen.getByText('No airport selected')).toBeOnTheScreen();
  });

  test('remove the bearing and the distance when GPS is lost', async () => {
    const services = await renderPanel({ settings: { lastAirportCode: 'KSFO' } });
    services.simulator.setSensorEnabled('gps', false);
    await advanceTime(4);
    const chip = screen.getByRole('button', { name: /^Airport KSFO/ });
    expect(within(chip).getByText('--- ---')).toBeOnTheScreen();
  });

  test('find a code without location access, and say how to grant it', async () => {
    await renderPanel({ scenario: 'locationDenied' });
    await openSheet();
    await enterCode('LAX');
    expect(screen.getByText('BRG --- DIST ---')).toBeOnTheScreen();
    expect(screen.getByText('Los Angeles International')).toBeOnTheScreen();
    expect(screen.getByText(/^Turn on precise location for Levelwing/)).toBeOnTheScreen();
  });
});

test('an airport with an ambiguous code is the same airport after a restart elsewhere', async () => {
  const services = await renderPanel({ scenario: IN_SOUTHERN_MEXICO });
  await openSheet();
  await enterCode('PAO');

  await restartApp(services);
  await waitForAlignment();
  expect(screen.getByText('PAO · El Paraiso Villalobos')).toBeOnTheScreen();
});
