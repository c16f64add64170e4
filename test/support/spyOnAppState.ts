import { AppState } from 'react-native';
import { EventChannel } from '../../src/utils/EventChannel';

/** Makes `AppState` active, and returns a function that changes it. */
export function spyOnAppState() {
  const appStates = new EventChannel();
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => ({ remove: appStates.subscribe(listener) }));
  return (appState) => {
    AppState.currentState = appState;
    appStates.emit(appState);
  };
}
