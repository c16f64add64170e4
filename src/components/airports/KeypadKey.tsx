import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { AppText } from '../AppText';
import { buildSurfaceStyle } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import type { KeypadAction } from './useKeypadLayout';

const KEY_RADIUS = 10;
const ICON_NAMES: Partial<Record<string, IconName>> = {
  backspace: 'backspace-outline',
  close: 'chevron-down',
};

export interface KeypadKeyProps {
  /** A single character or a `KeypadAction`. */
  name: string;
  onPress: () => void;
}

export function KeypadKey({ name, onPress }: KeypadKeyProps) {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const isCharacter = name.length === 1;
  const isSubmit = name === 'submit';
  const label = isCharacter ? name : t(`airports.keypad.${name as KeypadAction}`);
  const iconName = ICON_NAMES[name];
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      {/* A different face tells the digits 0 and 1 from the letters O and I. */}
      <View style={[styles.face, /^\d$/.test(name) && styles.digit, isSubmit && styles.submit]}>
        {iconName ? (
          <Icon name={iconName} />
        ) : (
          <AppText
            variant={isCharacter ? 'number' : 'button'}
            color={isSubmit ? 'textOnFill' : 'textPrimary'}
            allowFontScaling={false}
            style={isCharacter && styles.character}
          >
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    target: { flex: 1, padding: 2 },
    face: {
      ...buildSurfaceStyle(palette, KEY_RADIUS),
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
    },
    digit: { backgroundColor: palette.border },
    submit: { backgroundColor: palette.textPrimary },
    character: { fontSize: 21 },
  });
}
