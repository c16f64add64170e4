import { StyleSheet } from 'react-native';
import { usePaletteStyles } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';
import { RADII } from '../theme/tokens';
import { AppText } from './AppText';
import { buildSurfaceStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface PillButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  iconName?: IconName;
  emphasis?: 'primary' | 'secondary' | 'caution';
}

export function PillButton({
  label,
  iconName,
  emphasis = 'primary',
  style,
  ...touchableProps
}: PillButtonProps) {
  const styles = usePaletteStyles(buildStyles);
  const contentColor = emphasis === 'secondary' ? 'textPrimary' : 'textOnFill';
  return (
    <Touchable {...touchableProps} style={[styles.pill, styles[emphasis], style]}>
      {iconName && <Icon name={iconName} size={18} color={contentColor} />}
      <AppText variant="button" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingHorizontal: 20,
      paddingVertical: 6,
      borderRadius: RADII.pill,
    },
    primary: { backgroundColor: palette.textPrimary },
    secondary: buildSurfaceStyle(palette, RADII.pill),
    caution: { backgroundColor: palette.cautionFlag },
    label: { flexShrink: 1, textAlign: 'center' },
  });
}
