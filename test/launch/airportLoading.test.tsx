import { screen } from '@testing-library/react-native';
import { loadAirportTable } from '../../src/airports/loadAirportTable';
import { readAttitude } from '../support/readPanel';
import { renderApp, renderPanel } from '../support/renderApp';

jest.mock('../../src/airports/loadAirportTable');

beforeEach(() => loadAirportTable.mockReturnValue(new Promise(() => {})));

test('the first screen does not wait for the airport table', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('the horizon does not wait for the airport table', async () => {
  await renderPanel({ scenario: 'track360' });
  expect(readAttitude()).not.toBeNull();
});
