import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetPlacement } from '../hooks/useSheetPlacement';
import { usePaletteStyles } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';
import { AppText } from './AppText';
import { HorizonChip } from './HorizonChip';
import { IconButton } from './IconButton';

export interface ScreenLayoutProps {
  title: string;
  children: ReactNode;
  /** Controls shown before the horizon chip. */
  headerActions?: ReactNode;
  /** The open `Sheet`, if any. */
  sheet?: ReactNode;
}

/** The frame of every screen above the panel: back button, title and live horizon chip. */
export function ScreenLayout({ title, children, headerActions, sheet }: ScreenLayoutProps) {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const navigation = useNavigation();
  const placement = useSheetPlacement();
  const insets = useSafeAreaInsets();
  // The header ends before an open sheet, which would cover the live horizon.
  const coveredWidth = sheet && placement.edge === 'right' ? placement.width - insets.right : 0;
  return (
    <View style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <View style={styles.column}>
          <View style={[styles.header, { marginRight: coveredWidth }]}>
            <IconButton
              iconName="chevron-back"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
            <AppText role="heading" variant="title" numberOfLines={1} style={styles.fill}>
              {title}
            </AppText>
            {coveredWidth === 0 && headerActions}
            <HorizonChip />
          </View>
          <View style={styles.fill}>
            {children}
            {sheet && <View style={styles.scrim} />}
          </View>
        </View>
      </SafeAreaView>
      {sheet}
    </View>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    fill: { flex: 1 },
    column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 1120, paddingHorizontal: 16 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10 },
    scrim: { position: 'absolute', inset: 0, backgroundColor: palette.background, opacity: 0.7 },
  });
}
