import { screen } from '@testing-library/react-native';

export function getMapWebView() {
  return screen.getByTestId('web-view', { includeHiddenElements: true });
}

/** Every update that the current map page has received. */
export function listMapUpdates() {
  return getMapWebView().props.receivedUpdates;
}

export function readMapScene() {
  return listMapUpdates().findLast((update) => update.scene).scene;
}

export function readMapTrack() {
  return listMapUpdates().reduce(
    (points, { track }) =>
      track ? [...points.slice(0, track.startIndex), ...track.points] : points,
    [],
  );
}
