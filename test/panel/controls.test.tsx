import { fireEvent, screen } from '@testing-library/react-native';
import { readAttitude, readPanelText } from '../support/readPanel';
import { advanceTime, renderPanel } from '../support/renderApp';
import { longPressAircraft, pressButtons, tapAircraft } from '../support/userActions';

function performAircraftAction(actionName) {
  const aircraft = screen.getByRole('button', { name: 'Zero the pitch' });
  fireEvent(aircraft, 'accessibilityAction', { nativeEvent: { actionName } });
  return advanceTime(0.25);
}

test('the panel keeps the screen awake', async () => {
  const { display } = await renderPanel();

  expect([...display.keepAwakeTags]).toEqual(['panel']);
});

test.each([
  ['Edit the wind', /^Wind/],
  ['Edit the altimeter setting', /^Altimeter/],
])('"%s" opens its sheet beside the horizon', async (buttonName, sheetTitle) => {
  await renderPanel();
  await pressButtons(buttonName);

  expect(screen.getByRole('heading', { name: sheetTitle })).toBeOnTheScreen();
  expect(readAttitude()).not.toBeNull();
});

test('a long press opens Quick trims and leaves the pitch zero alone', async () => {
  await renderPanel({ scenario: 'parkedPitch4' });
  await longPressAircraft();

  expect(screen.getByRole('heading', { name: 'Quick trims' })).toBeOnTheScreen();
  expect(readPanelText('pitch-trim')).toBeNull();
});

test('a tap on the aircraft stores no pitch zero while a sheet is open', async () => {
  await renderPanel({ scenario: 'parkedPitch4' });
  await longPressAircraft();
  await tapAircraft();

  expect(readPanelText('pitch-trim')).toBeNull();
});

test('the activate accessibility action zeroes the pitch', async () => {
  await renderPanel({ scenario: 'parkedPitch4' });
  await performAircraftAction('activate');

  expect(readAttitude().pitchDeg).toBeCloseTo(0, 0);
});

test('the long-press accessibility action opens Quick trims', async () => {
  await renderPanel();
  await performAircraftAction('longpress');

  expect(screen.getByRole('heading', { name: 'Quick trims' })).toBeOnTheScreen();
});
