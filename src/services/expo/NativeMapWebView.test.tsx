import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, StyleSheet, TurboModuleRegistry } from 'react-native';

// The library's own JavaScript runs here; only its native module is replaced.
jest.unmock('react-native-webview');
const nativeModule = { shouldStartLoadWithLockIdentifier: jest.fn() };
const getEnforcing = TurboModuleRegistry.getEnforcing;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name === 'RNCWebViewModule' ? nativeModule : getEnforcing(name)));
const { NativeMapWebView } = jest.requireActual('./NativeMapWebView');

const callbacks = { onMessage: jest.fn(), onFailure: jest.fn() };
const getNativeView = () => screen.UNSAFE_getByType('RNCWebView');

function emitNativeEvent(name, nativeEvent = {}) {
  fireEvent(getNativeView(), name, { nativeEvent, persist() {}, isDefaultPrevented: () => false });
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<NativeMapWebView html="<p>Map</p>" {...callbacks} />);
});

test('loads the page from its text, without a base URL', () => {
  expect(getNativeView().props.newSource).toEqual({ html: '<p>Map</p>' });
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:123', false],
])('navigation to %s starts: %p, and opens no other app', (url, shouldStart) => {
  emitNativeEvent('shouldStartLoadWithRequest', { url, lockIdentifier: 1 });
  expect(nativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(shouldStart, 1);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test("passes on the page's messages", () => {
  emitNativeEvent('message', { data: '{"type":"ready"}' });
  expect(callbacks.onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test.each(['contentProcessDidTerminate', 'renderProcessGone', 'loadingError'])(
  'reports %s as a failure',
  (eventName) => {
    emitNativeEvent(eventName);
    expect(callbacks.onFailure).toHaveBeenCalledTimes(1);
  },
);

test("replaces the library's white background", () => {
  expect(StyleSheet.flatten(getNativeView().props.style).backgroundColor).toBe('transparent');
});

test("replaces the library's white error view", () => {
  emitNativeEvent('loadingError');
  expect(screen.queryByText('Error loading page')).toBeNull();
});
