import { StyleSheet, View } from 'react-native';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { buildSurfaceStyle } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export interface ExportOptionProps {
  iconName: IconName;
  title: string;
  description: string;
  /** Omit it for a file that is unavailable; `description` then says why. */
  onPress?: () => void;
}

export function ExportOption({ iconName, title, description, onPress }: ExportOptionProps) {
  const styles = usePaletteStyles(buildStyles);
  const color = onPress ? 'textPrimary' : 'textSecondary';
  const content = (
    <>
      <Icon name={iconName} color={color} />
      <View style={styles.text}>
        <AppText variant="button" color={color}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.option}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={[styles.option, styles.unavailable]}>
      {content}
    </View>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    option: {
      ...buildSurfaceStyle(palette, RADII.card),
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 12,
      paddingVertical: 7,
    },
    unavailable: { backgroundColor: palette.background },
    text: { flex: 1 },
  });
}
