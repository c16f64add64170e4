import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** Also finds the drawings, and the panel while another screen covers it. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

export function getPanelElements(testID) {
  const panel = screen.getByTestId('instrument-panel', INCLUDE_HIDDEN);
  return within(panel).queryAllByTestId(testID, INCLUDE_HIDDEN);
}

export function getPanelElement(testID) {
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

export function readAnimatedText(element) {
  return element.props.jestAnimatedProps.value.text;
}

function collectTexts(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'TextInput') return [readAnimatedText(node)];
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
