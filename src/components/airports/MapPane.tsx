import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import { buildSurfaceStyle } from '../Card';
import { ErrorBoundary } from '../ErrorBoundary';
import { CodeField } from './CodeField';
import { CodeKeypad } from './CodeKeypad';
import { CodeReadout } from './CodeReadout';
import { MapPage } from './MapPage';
import { MapViewControls } from './MapViewControls';
import { useCodeEntry } from './useCodeEntry';
import { useIsWidePortrait } from './useIsWidePortrait';

const PANE_PADDING = 12;

export function MapPane() {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isWide = useIsWidePortrait();
  const entry = useCodeEntry();
  // Under another screen the keypad would intercept Android's back button.
  const isKeypadOpen = useIsFocused() && entry.isEditing;
  const [restartCount, setRestartCount] = useState(0);
  return (
    <View role="region" aria-label={t('airports.map.label')} style={styles.pane}>
      <View style={StyleSheet.absoluteFill}>
        <ErrorBoundary>
          <MapPage key={restartCount} onRestartDue={() => setRestartCount((count) => count + 1)} />
        </ErrorBoundary>
      </View>
      <View style={[styles.controls, { marginBottom: insets.bottom }]}>
        <View style={styles.codeRow}>
          <CodeField entry={entry} />
          <View style={styles.readout}>
            <CodeReadout result={entry.result} isWide={isWide} />
          </View>
        </View>
        {isKeypadOpen ? (
          <View style={styles.keypad}>
            <CodeKeypad entry={entry} />
          </View>
        ) : (
          <MapViewControls />
        )}
      </View>
    </View>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    pane: {
      flex: 1,
      overflow: 'hidden',
      backgroundColor: palette.background,
      // Separates the land from the ground of the horizon, which has the same shade.
      borderTopColor: palette.background,
      borderTopWidth: 4,
    },
    controls: { flex: 1, gap: 8, padding: PANE_PADDING, pointerEvents: 'box-none' },
    codeRow: { flexDirection: 'row', gap: 8, minHeight: 56 },
    readout: {
      ...buildSurfaceStyle(palette, RADII.card),
      flexDirection: 'row',
      flexShrink: 1,
      paddingHorizontal: 14,
      paddingVertical: 4,
    },
    keypad: {
      ...buildSurfaceStyle(palette, RADII.card),
      marginTop: 'auto',
      padding: 4,
      backgroundColor: palette.background,
    },
  });
}
