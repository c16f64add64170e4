import { StyleSheet } from 'react-native';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { buildSurfaceStyle } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export interface SettingRowProps {
  label: string;
  iconName?: IconName;
  value?: string;
  onPress: () => void;
}

/** A card that opens a sheet or a screen. */
export function SettingRow({ label, iconName, value, onPress }: SettingRowProps) {
  const styles = usePaletteStyles(buildStyles);
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      onPress={onPress}
      style={styles.row}
    >
      {iconName && <Icon name={iconName} size={20} />}
      <AppText style={styles.label}>{label}</AppText>
      {value !== undefined && <AppText variant="number">{value}</AppText>}
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    row: {
      ...buildSurfaceStyle(palette, RADII.card),
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: 50,
      paddingLeft: 16,
      paddingRight: 12,
      paddingVertical: 6,
    },
    label: { flex: 1 },
  });
}
