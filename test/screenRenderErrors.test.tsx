import { fireEvent, screen } from '@testing-library/react-native';
import { readAttitude } from './support/readPanel';
import { advanceTime, renderPanel } from './support/renderApp';

jest.mock('../src/screens/SettingsScreen', () => ({
  SettingsScreen: () => {
    throw new Error('The component failed to render.');
  },
}));

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1);
}

test('a screen with a render error leads back to a live horizon', async () => {
  await renderPanel({ scenario: 'track360' });
  await pressButton('Settings');
  expect(screen.getByText('This could not be shown')).toBeOnTheScreen();

  await pressButton('Panel');
  expect(screen.queryByText('This could not be shown')).toBeNull();
  expect(readAttitude()).not.toBeNull();
});

test('a screen with a render error leaves the recording running', async () => {
  await renderPanel({ scenario: 'track360' });
  await pressButton('Start recording');
  await pressButton('Settings');
  await pressButton('Panel');
  expect(screen.getByRole('button', { name: /^Stop recording/ })).toBeOnTheScreen();
});
