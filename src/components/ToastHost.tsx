import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '../hooks/useRuntime';
import { usePaletteStyles } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';
import { RADII, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { buildSurfaceStyle } from './Card';
import { Icon } from './Icon';
import { PillButton } from './PillButton';

const BRIEF_DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 7000;
const EDGE_MARGIN = 8;
/** Half the width of the panel's heading readout on a tablet. */
const CENTER_CLEARANCE = 64;

/** Shows the toast store's current toast above every screen. */
export function ToastHost() {
  const styles = usePaletteStyles(buildStyles);
  const placementStyle = useToastPlacement();
  const { toast, dismissToast } = useStore(useRuntime().toastStore);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isExtended = toast.action !== undefined || toast.isCaution;
    const timer = setTimeout(dismissToast, isExtended ? EXTENDED_DURATION_MS : BRIEF_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (toast === null) return null;
  const { message, isCaution, action } = toast;
  return (
    <View style={[styles.container, placementStyle]}>
      <View role="alert" style={[styles.toast, isCaution && styles.cautionToast]}>
        {isCaution && <Icon name="warning-outline" size={18} color="cautionFlag" />}
        <AppText variant="button" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <PillButton
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

/** In landscape the toast covers the panel's clock and leaves the heading readable. */
function useToastPlacement() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const corner = { left: insets.left + EDGE_MARGIN, bottom: insets.bottom + 4 };
  return width > height
    ? ({ ...corner, right: width / 2 + CENTER_CLEARANCE, alignItems: 'flex-start' } as const)
    : ({ ...corner, right: insets.right + EDGE_MARGIN, alignItems: 'center' } as const);
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    container: {
      position: 'absolute',
      pointerEvents: 'box-none',
    },
    toast: {
      ...buildSurfaceStyle(palette, RADII.sheet + 4),
      borderColor: palette.textSecondary,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      minHeight: TOUCH_TARGET_SIZE,
      maxWidth: 520,
      paddingHorizontal: 14,
      paddingVertical: 3,
    },
    cautionToast: { borderColor: palette.cautionFlag },
    message: { flexShrink: 1 },
    action: { marginRight: -11, paddingHorizontal: 14 },
  });
}
