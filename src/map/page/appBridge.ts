import type { MapUpdate } from '../mapUpdate';
import type { PageMessage } from '../pageMessage';

declare const ReactNativeWebView: { postMessage(message: string): void };

export function sendToApp(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToUpdates(applyUpdate: (update: MapUpdate) => void): void {
  const handleMessage = (event: Event) => {
    applyUpdate(JSON.parse((event as MessageEvent<string>).data) as MapUpdate);
    sendToApp({ type: 'updateApplied' });
  };
  // react-native-webview dispatches on the window on iOS, and on the document on Android.
  window.addEventListener('message', handleMessage);
  document.addEventListener('message', handleMessage);
}
