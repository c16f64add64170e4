import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { writeSyntheticRecording } from '../../dev/fakes/writeSyntheticRecording';
import { SCENARIOS } from '../../dev/scenarios';
import { advanceTime, renderPanel } from './renderApp';

const VIEW_SIZE = { width: 416, height: 240 };
/** The timeline's extent inside a view of `VIEW_SIZE`. */
const TIMELINE_AXIS = { left: 8, width: 400 };

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Starts the app on the panel, with one recording named "Local flight". */
export async function renderWithRecording(spec, options = {}) {
  const services = createFakeServices(SCENARIOS.parked);
  const recording = writeSyntheticRecording(services.documentFiles, spec);
  await renderPanel({ services, ...options });
  return { services, recording };
}

export async function openRecordings() {
  pressButton('Settings');
  await advanceTime(0.25);
  pressButton(/^Recordings/);
  await advanceTime(0.25);
}

/** Gives every drawing a size, which Jest's renderer does not compute. */
export async function layOutViews() {
  for (const view of screen.queryAllByTestId('measured-view')) {
    fireEvent(view, 'layout', { nativeEvent: { layout: VIEW_SIZE } });
  }
  await advanceTime(0.05);
}

export async function openDetail() {
  pressButton(/^Local flight/);
  await advanceTime(0.25);
  await layOutViews();
}

export async function openDebrief(spec, options = {}) {
  const rendered = await renderWithRecording(spec, options);
  await openRecordings();
  await openDetail();
  return rendered;
}

export async function dragTimeline(fraction) {
  const x = TIMELINE_AXIS.left + fraction * TIMELINE_AXIS.width;
  await act(async () => fireGestureHandler(getByGestureTestId('timeline-drag'), [{ x }, { x }]));
  await advanceTime(0.05);
}
