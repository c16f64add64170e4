import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { writeSyntheticRecording } from '../../dev/fakes/writeSyntheticRecording';
import { advanceTime, renderPanel } from '../support/renderApp';
import { openRecordings, performGesture, pressButton } from '../support/userActions';

const VIEW_SIZE = { width: 416, height: 240 };
/** The timeline's extent inside a view of `VIEW_SIZE`. */
const TIMELINE_AXIS = { left: 8, width: 400 };

/** Starts the app on the panel, with one recording named "Local flight". */
export async function renderWithRecording(definition, options = {}) {
  const services = createFakeServices('parked');
  const recording = writeSyntheticRecording(services.documentFiles, definition);
  await renderPanel({ services, ...options });
  return { services, recording };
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

export async function openDebrief(definition, options = {}) {
  const rendered = await renderWithRecording(definition, options);
  await openRecordings();
  await openDetail();
  return rendered;
}

export async function dragTimeline(fraction) {
  const x = TIMELINE_AXIS.left + fraction * TIMELINE_AXIS.width;
  await performGesture('timeline-drag', [{ x }, { x }]);
  await advanceTime(0.05);
}
