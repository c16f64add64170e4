import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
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

/** Shows the toast store's current toast above every screen. */
export function ToastHost() {
  const styles = usePaletteStyles(buildStyles);
  const insets = useSafeAreaInsets();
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
    <View style={[styles.container, { bottom: insets.bottom + 6 }]}>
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

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    container: {
      position: 'absolute',
      left: 16,
      right: 16,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      ...buildSurfaceStyle(palette, RADII.sheet + 4),
      borderColor: palette.textSecondary,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: TOUCH_TARGET_SIZE,
      maxWidth: 520,
      paddingHorizontal: 18,
      paddingVertical: 3,
    },
    cautionToast: { borderColor: palette.cautionFlag },
    message: { flexShrink: 1 },
    action: { marginRight: -15 },
  });
}
