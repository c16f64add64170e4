/** Jest uses this in place of the native view. It answers as the map page does. */
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export function WebView({ ref, onMessage, ...props }) {
  const [receivedUpdates] = useState([]);
  const sendToApp = (type) => onMessage({ nativeEvent: { data: JSON.stringify({ type }) } });

  useImperativeHandle(ref, () => ({
    postMessage(message) {
      receivedUpdates.push(JSON.parse(message));
      sendToApp('updateApplied');
    },
  }));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- A page loads once.
  useEffect(() => sendToApp('ready'), []);

  return <View {...props} testID="web-view" receivedUpdates={receivedUpdates} />;
}
