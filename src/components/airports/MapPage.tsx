import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import { getMapPageHtml } from '../../map/getMapPageHtml';
import {
  MapPageConnection,
  UPDATE_INTERVAL_MS,
  type MapPageStatus,
} from '../../map/MapPageConnection';
import { StatusMessage } from '../StatusMessage';
import { MapPositionNotice } from './MapPositionNotice';
import { useMapAppearance } from './useMapAppearance';

export interface MapPageProps {
  /** The parent remounts this component, which starts a new page. */
  onRestartDue: () => void;
}

/** One lifetime of the web page. Flight data reaches the page without a render. */
export function MapPage({ onRestartDue }: MapPageProps) {
  const { t } = useTranslation();
  const { airports, services } = useRuntime();
  const { MapWebView, tileSource } = services;
  const appearance = useMapAppearance();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<MapPageStatus>('loading');
  const [connection] = useState(
    () => new MapPageConnection({ tileSource, onStatusChange: setStatus, onRestartDue }),
  );

  const runTick = useEffectEvent(() => {
    const trackPoints = airports.trackLine.points;
    connection.runTick({ ...airports.stateStore.getState(), trackPoints, appearance });
  });
  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(() => runTick(), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused]);

  return (
    <>
      <View aria-hidden style={[styles.page, status !== 'showing' && styles.hiddenPage]}>
        <MapWebView
          ref={(webView) => connection.setWebView(webView)}
          html={getMapPageHtml()}
          onMessage={connection.handleMessage}
          onFailure={connection.handleFailure}
        />
      </View>
      <View style={styles.notice}>
        {status === 'showing' ? (
          <MapPositionNotice />
        ) : (
          <StatusMessage iconName="map-outline" title={t(`airports.map.${status}`)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  hiddenPage: { opacity: 0 },
  notice: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
});
