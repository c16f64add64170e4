import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useSheetPlacement } from '../hooks/useSheetPlacement';
import { usePaletteStyles } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';
import { RADII } from '../theme/tokens';
import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';
import { IconButton } from './IconButton';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Keeps a bottom sheet at its greatest height, for content whose height changes. */
  isFullHeight?: boolean;
}

/**
 * A modal sheet: at the right in landscape, at the bottom in portrait. It is open while mounted,
 * and fills its parent, so render it as the last child of a screen's root.
 *
 * It is a view and not a native `Modal`, so toasts stay above it, the system's share sheet can
 * open as it closes, and nothing dims the horizon.
 */
export function Sheet({ title, onClose, children, isFullHeight = false }: SheetProps) {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const placement = useSheetPlacement();
  const insets = useSafeAreaInsets();
  useAndroidBackButton(onClose);

  const placementStyle =
    placement.edge === 'right'
      ? [styles.rightSheet, { width: placement.width, paddingTop: insets.top + 6 }]
      : [styles.bottomSheet, { maxHeight: placement.maxHeight, flexGrow: isFullHeight ? 1 : 0 }];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        entering={FadeIn.duration(120)}
        style={[styles.sheet, placementStyle, { paddingRight: insets.right }]}
      >
        <View style={placement.edge === 'right' ? styles.rightHandle : styles.bottomHandle} />
        <View style={styles.header}>
          <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton iconName="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 10 }]}
        >
          <ErrorBoundary>{children}</ErrorBoundary>
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function buildStyles(palette: Palette) {
  const handle = {
    position: 'absolute',
    borderRadius: 2,
    backgroundColor: palette.border,
  } as const;
  return StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
    sheet: {
      backgroundColor: palette.background,
      borderColor: palette.border,
      borderWidth: 1,
      borderTopLeftRadius: RADII.sheet,
    },
    rightSheet: { flex: 1, alignSelf: 'flex-end', borderBottomLeftRadius: RADII.sheet },
    bottomSheet: { flexShrink: 1, paddingTop: 14, borderTopRightRadius: RADII.sheet },
    rightHandle: { ...handle, left: 6, top: '50%', marginTop: -18, width: 4, height: 36 },
    bottomHandle: { ...handle, top: 8, alignSelf: 'center', width: 36, height: 4 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16 },
    title: { flex: 1 },
    content: { flexGrow: 1, gap: 8, paddingHorizontal: 16, paddingTop: 6 },
  });
}
