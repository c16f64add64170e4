import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

const RENDER_DELAY_S = 0.05;

/** Presses a button without advancing the clock, so that its asynchronous work has not run. */
export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Presses the buttons with these names in order, and waits for the render after each. */
export async function pressButtons(...names) {
  for (const name of names) {
    pressButton(name);
    await advanceTime(RENDER_DELAY_S);
  }
}

export async function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(RENDER_DELAY_S);
}

export function performGesture(testId, events = undefined) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

export function tapAircraft() {
  return performGesture('aircraft-tap');
}

export function longPressAircraft() {
  return performGesture('aircraft-long-press');
}

/** Navigates from the panel to the Recordings screen. */
export function openRecordings() {
  return pressButtons('Settings', /^Recordings/);
}
