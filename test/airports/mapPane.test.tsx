import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { UPDATE_INTERVAL_MS } from '../../src/map/MapPageConnection';
import { getMapWebView, listMapUpdates, readMapScene, readMapTrack } from '../support/readMap';
import { readAttitude } from '../support/readPanel';
import { advanceTime, renderPanel, TABLET_PORTRAIT_WINDOW } from '../support/renderApp';
import { pressButtons, selectOption } from '../support/userActions';

const renderTablet = (options) => renderPanel({ window: TABLET_PORTRAIT_WINDOW, ...options });

/** Returns the appearance that the page has after its next update. */
async function waitForAppearance() {
  await advanceTime(UPDATE_INTERVAL_MS / 1000);
  return readMapScene().appearance;
}

async function rotateWindow() {
  const { width, height, ...scales } = Dimensions.get('window');
  act(() => Dimensions.set({ window: { ...scales, width: height, height: width } }));
  await advanceTime(0.5);
}

test('follows the aircraft with about one update a second', async () => {
  const { simulator } = await renderTablet();
  const initialUpdateCount = listMapUpdates().length;
  await advanceTime(5);
  expect(listMapUpdates().length - initialUpdateCount).toBe(5);
  expect(readMapScene().ownship.position.latitudeDeg).toBeCloseTo(
    simulator.getTruth().latitudeDeg,
    2,
  );
});

test('switches to Heading-up', async () => {
  await renderTablet();
  await selectOption('Heading-up');
  expect((await waitForAppearance()).isHeadingUp).toBe(true);
});

test("zooms in steps of the pilot's distance unit", async () => {
  await renderTablet({ settings: { units: 'm_kmh' } });
  await pressButtons('Zoom out');
  expect(await waitForAppearance()).toMatchObject({ rangeLabel: '50 km', rangeM: 50_000 });
});

test('stops zooming at the closest range', async () => {
  await renderTablet();
  await pressButtons('Zoom in', 'Zoom in', 'Zoom in');
  expect((await waitForAppearance()).rangeLabel).toBe('2 NM');
});

test('keeps the track through a rotation of the tablet', async () => {
  await renderTablet();
  const initialTrack = readMapTrack();
  await rotateWindow();
  await rotateWindow();
  expect(initialTrack.length).toBeGreaterThan(3);
  expect(readMapTrack().slice(0, initialTrack.length)).toEqual(initialTrack);
});

test('comes back with its track and destination after its process dies', async () => {
  await renderTablet({ settings: { lastAirportCode: 'KSFO' } });
  const [initialTrack, initialUpdates] = [readMapTrack(), listMapUpdates()];
  act(() => getMapWebView().props.onContentProcessDidTerminate());
  expect(screen.getByText('Restarting the map…')).toBeOnTheScreen();

  await advanceTime(3);
  expect(listMapUpdates()).not.toBe(initialUpdates);
  expect(readMapTrack().slice(0, initialTrack.length)).toEqual(initialTrack);
  expect(readMapScene().destination.ident).toBe('KSFO');
  expect(screen.queryByText('Restarting the map…')).toBeNull();
});

test('removes the aircraft and says so when GPS is lost', async () => {
  const { simulator } = await renderTablet();
  simulator.setSensorEnabled('gps', false);
  await advanceTime(4);
  expect(readMapScene().ownship).toBeNull();
  expect(screen.getByText('No GPS position')).toBeOnTheScreen();
});

test('sends nothing while another screen covers the panel', async () => {
  await renderTablet();
  await pressButtons('Settings');
  const initialUpdateCount = listMapUpdates().length;
  await advanceTime(3);
  expect(listMapUpdates()).toHaveLength(initialUpdateCount);
});

test('a web view that cannot render leaves the horizon and the bearing', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const MapWebView = () => {
    throw new Error('No web view is installed.');
  };
  const services = { ...createFakeServices('default'), MapWebView };
  await renderTablet({ services, settings: { lastAirportCode: 'KSFO' } });
  expect(readAttitude()).not.toBeNull();
  expect(screen.getByText(/^BRG \d{3}°/)).toBeOnTheScreen();
  consoleError.mockRestore();
});
