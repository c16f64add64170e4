import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import type { MapWebViewProps } from '../../src/services/mapServices';

/** Precedes the page's security policy, which would refuse it. */
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, "*") };</script>';

/** Shows the real map page in a browser, with the bridge that react-native-webview provides. */
export function FrameMapWebView({ ref, html, onMessage }: MapWebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const frameHtml = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));
  useEffect(() => {
    const handleMessage = (event: MessageEvent<string>) => {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title="Map"
      tabIndex={-1}
      srcDoc={frameHtml}
      style={{ flex: 1, border: 0 }}
    />
  );
}
