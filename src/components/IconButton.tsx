import { StyleSheet } from 'react-native';
import { usePaletteStyles } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';
import { RADII } from '../theme/tokens';
import { buildSurfaceStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  iconName: IconName;
  /** The accessible name. */
  label: string;
}

export function IconButton({ iconName, label, style, ...touchableProps }: IconButtonProps) {
  const styles = usePaletteStyles(buildStyles);
  return (
    <Touchable {...touchableProps} aria-label={label} style={[styles.button, style]}>
      <Icon name={iconName} />
    </Touchable>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    button: {
      ...buildSurfaceStyle(palette, RADII.pill),
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
}
