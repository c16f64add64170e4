import { screen } from '@testing-library/react-native';
import { readAttitude } from '../support/readPanel';
import { renderPanel, TABLET_PORTRAIT_WINDOW } from '../support/renderApp';
import { pressButtons } from '../support/userActions';

function mockRenderFailure() {
  throw new Error('The component failed to render.');
}

jest.mock('../../src/components/airports/MapPane', () => ({ MapPane: mockRenderFailure }));
jest.mock('../../src/components/airports/AirportChip', () => ({ AirportChip: mockRenderFailure }));
jest.mock('../../src/components/sheets/WindSheet', () => ({ WindSheet: mockRenderFailure }));

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('render errors in the map and the airport chip leave the horizon', async () => {
  await renderPanel({ window: TABLET_PORTRAIT_WINDOW });

  expect(screen.getByText('This could not be shown')).toBeOnTheScreen();
  expect(readAttitude()).not.toBeNull();
});

test('a sheet with a render error leaves the horizon and can be closed', async () => {
  await renderPanel();
  await pressButtons('Edit the wind');
  expect(readAttitude()).not.toBeNull();

  await pressButtons('Close');
  expect(screen.queryByText('This could not be shown')).toBeNull();
});
