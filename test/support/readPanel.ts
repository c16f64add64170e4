import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { act, cleanup, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

// These helpers read what the live panel draws, also while another screen covers it.
const INCLUDE_HIDDEN = { includeHiddenElements: true };

// Reanimated unregisters styles and frame callbacks on the next frame. Unless that frame runs
// before the next test replaces the fake clock, the watchdog's frame loop never starts again.
afterEach(() => {
  cleanup();
  jest.advanceTimersByTime(50);
});

export function getPanelElements(testID) {
  const panel = screen.getByTestId('instrument-panel', INCLUDE_HIDDEN);
  return within(panel).queryAllByTestId(testID, INCLUDE_HIDDEN);
}

function getPanelElement(testID) {
  return getPanelElements(testID)[0];
}

/** The element's style with its current animated values. */
export function readStyle(element) {
  return { ...StyleSheet.flatten(element.props.style), ...element.props.jestAnimatedStyle?.value };
}

/** One component of an element's transform as a number, such as `rotate` in degrees. */
export function readTransform(element, name) {
  return parseFloat(readStyle(element).transform.find((part) => name in part)[name]);
}

export function readPanelTransform(testID, name) {
  return readTransform(getPanelElement(testID), name);
}

function collectTexts(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'TextInput') return [node.props.jestAnimatedProps.value.text];
  return node.children.flatMap(collectTexts);
}

/** All text inside the element, joined by spaces, or null if the panel lacks the element. */
export function readPanelText(testID) {
  const element = getPanelElement(testID);
  return element ? collectTexts(element).join(' ') : null;
}

export function isDrawn(element) {
  return readStyle(element).opacity > 0;
}

/** The pitch and roll that the ladder and the horizon show, or null if they are removed. */
export function readAttitude() {
  if (!isDrawn(getPanelElement('attitude'))) return null;
  const readRungTop = (angleDeg) => readStyle(getPanelElement(`pitch-rung-${angleDeg}`)).top;
  const pointsPerDeg = (readRungTop(10) - readRungTop(20)) / 10;
  return {
    rollDeg: -readPanelTransform('horizon', 'rotate'),
    pitchDeg: readPanelTransform('pitch-ladder', 'translateY') / pointsPerDeg,
  };
}

/** The words that replace the horizon, or null while the horizon shows. */
export function readAttitudeFailure() {
  return isDrawn(getPanelElement('attitude-failure')) ? readPanelText('attitude-failure') : null;
}

/** The readout of `speed`, `altitude`, `vertical-speed`, `heading`, `current-load` or `peak-load`. */
export function readDigits(instrumentName) {
  return readPanelText(`${instrumentName}-readout`);
}

/** What the `speed` or `altitude` tape shows, such as { value: '120', source: 'AS', unit: 'kt' }. */
export function readTape(tapeName) {
  return {
    value: readDigits(tapeName),
    source: readPanelText(`${tapeName}-source`),
    unit: readPanelText(`${tapeName}-unit`),
    footer: readPanelText(`${tapeName}-footer`),
  };
}

/** The visible labels of the `speed`, `altitude` or `heading` tape, from top or left. */
export function readTapeLabels(tapeName) {
  const axis = tapeName === 'heading' ? 'translateX' : 'translateY';
  return getPanelElements(`${tapeName}-label`)
    .filter(isDrawn)
    .sort((first, second) => readTransform(first, axis) - readTransform(second, axis))
    .flatMap(collectTexts);
}

/** The text of each caution flag, such as "CROSS-CHECK Heavy vibration". */
export function readFlags() {
  return getPanelElements('caution-flag').map((flag) => collectTexts(flag).join(' '));
}

export function tapAircraft() {
  return act(async () => fireGestureHandler(getByGestureTestId('aircraft-tap')));
}

export function longPressAircraft() {
  return act(async () => fireGestureHandler(getByGestureTestId('aircraft-long-press')));
}
