import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { MapWebViewProps } from '../mapServices';

/** The library opens a URL outside the list in the system browser, so the list admits all. */
const ORIGIN_WHITELIST = ['*'];
/** The URL of a page that is loaded from `source.html`. */
const PAGE_URL = 'about:blank';

export function NativeMapWebView({ ref, html, onMessage, onFailure }: MapWebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={source}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
      // The library's own background and error view are white.
      style={styles.webView}
      renderError={() => <View />}
      scrollEnabled={false}
      fraudulentWebsiteWarningEnabled={false}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
