import { screen } from '@testing-library/react-native';
import { readAttitude } from '../support/readPanel';
import { renderPanel } from '../support/renderApp';
import { pressButtons } from '../support/userActions';

jest.mock('../../src/screens/SettingsScreen', () => ({
  SettingsScreen: () => {
    throw new Error('The component failed to render.');
  },
}));

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a screen with a render error leads back to a live horizon', async () => {
  await renderPanel({ scenario: 'track360' });
  await pressButtons('Settings');
  expect(screen.getByText('This could not be shown')).toBeOnTheScreen();

  await pressButtons('Panel');
  expect(screen.queryByText('This could not be shown')).toBeNull();
  expect(readAttitude()).not.toBeNull();
});

test('a screen with a render error leaves the recording running', async () => {
  await renderPanel({ scenario: 'track360' });
  await pressButtons('Start recording', 'Settings', 'Panel');
  expect(screen.getByRole('button', { name: /^Stop recording/ })).toBeOnTheScreen();
});
