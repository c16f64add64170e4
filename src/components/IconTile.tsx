import { StyleSheet, View } from 'react-native';
import { usePaletteStyles } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';
import { RADII } from '../theme/tokens';
import { buildSurfaceStyle } from './Card';
import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  iconName: IconName;
}

export function IconTile({ iconName }: IconTileProps) {
  const styles = usePaletteStyles(buildStyles);
  return (
    <View style={styles.tile}>
      <Icon name={iconName} size={24} />
    </View>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    tile: {
      ...buildSurfaceStyle(palette, RADII.tile),
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
}
