import { useEffect, useMemo, useState, type ComponentType } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AirportSheet } from '../components/airports/AirportSheet';
import { MapPane } from '../components/airports/MapPane';
import { ErrorBoundary, RenderErrorMessage } from '../components/ErrorBoundary';
import { InstrumentPanel, type PanelSheetName } from '../components/panel/InstrumentPanel';
import { Sheet } from '../components/Sheet';
import { AltimeterSettingSheet } from '../components/sheets/AltimeterSettingSheet';
import { QuickTrimsSheet } from '../components/sheets/QuickTrimsSheet';
import { WindSheet } from '../components/sheets/WindSheet';
import { useServices } from '../hooks/useRuntime';
import { useSheetPlacement } from '../hooks/useSheetPlacement';
import { i18n } from '../i18n';

const SHEETS: Record<PanelSheetName, ComponentType<{ onClose: () => void }>> = {
  wind: WindSheet,
  altimeter: AltimeterSettingSheet,
  trims: QuickTrimsSheet,
  airport: AirportSheet,
};

export function PanelScreen() {
  const { display } = useServices();
  const { width, height } = useWindowDimensions();
  const [sheetName, setSheetName] = useState<PanelSheetName | null>(null);
  const hasMap = display.isTablet && height > width;
  const frame = usePanelFrame(hasMap, sheetName !== null);

  // The panel stays mounted under the other screens, whose horizon chip needs the screen as well.
  useEffect(() => display.keepAwake('panel'), [display]);

  const OpenSheet = sheetName === null ? null : SHEETS[sheetName];
  const closeSheet = () => setSheetName(null);
  const renderErrorSheet = (retry: () => void) => (
    <Sheet title={i18n.t('common.appName')} onClose={closeSheet}>
      <RenderErrorMessage onRetry={retry} />
    </Sheet>
  );

  return (
    <View style={styles.fill}>
      <InstrumentPanel frame={frame} isSheetOpen={sheetName !== null} onOpenSheet={setSheetName} />
      {hasMap && (
        <ErrorBoundary>
          <MapPane />
        </ErrorBoundary>
      )}
      {OpenSheet && (
        <ErrorBoundary renderFallback={renderErrorSheet}>
          <OpenSheet onClose={closeSheet} />
        </ErrorBoundary>
      )}
    </View>
  );
}

/** The part of the window that neither the map nor an open sheet covers. */
function usePanelFrame(hasMap: boolean, isSheetOpen: boolean) {
  const window = useWindowDimensions();
  const windowInsets = useSafeAreaInsets();
  const placement = useSheetPlacement();
  const coveredWidth = isSheetOpen && placement.edge === 'right' ? placement.width : 0;
  const sheetHeight = isSheetOpen && placement.edge === 'bottom' ? placement.maxHeight : 0;
  const coveredHeight = Math.max(sheetHeight, hasMap ? window.height / 2 : 0);

  return useMemo(
    () => ({
      width: window.width - coveredWidth,
      height: window.height - coveredHeight,
      insets: {
        ...windowInsets,
        right: coveredWidth > 0 ? 0 : windowInsets.right,
        bottom: coveredHeight > 0 ? 0 : windowInsets.bottom,
      },
    }),
    [window, windowInsets, coveredWidth, coveredHeight],
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
