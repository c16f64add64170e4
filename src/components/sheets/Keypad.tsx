import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import type { StepDirection } from '../../utils/stepValue';
import { AppText } from '../AppText';
import { buildSurfaceStyle } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const KEY_GAP = 4;

export interface KeypadProps {
  /** Names the step keys. */
  fieldLabel: string;
  presetLabel: string;
  hasDecimalPoint: boolean;
  onCharacter: (character: string) => void;
  onDelete: () => void;
  onStep: (direction: StepDirection) => void;
  onPreset: () => void;
  onSubmit: () => void;
}

/** Digits, step keys, a preset and Set, in four rows that fit beside the horizon of a small phone. */
export function Keypad(props: KeypadProps) {
  const { fieldLabel, presetLabel, hasDecimalPoint, onCharacter, onStep } = props;
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);

  const renderCharacterKey = (character: string, label = character) => (
    <Key key={character} label={label} onPress={() => onCharacter(character)}>
      <AppText variant="number" style={styles.digit}>
        {character}
      </AppText>
    </Key>
  );
  const renderDigitKeys = (digits: string) => [...digits].map((digit) => renderCharacterKey(digit));

  return (
    <View style={styles.keypad}>
      <View style={styles.row}>
        {renderDigitKeys('123')}
        <Key label={t('settings.keypad.deleteDigit')} onPress={props.onDelete}>
          <Icon name="backspace-outline" size={24} />
        </Key>
      </View>
      <View style={styles.row}>
        {renderDigitKeys('456')}
        <Key label={t('trims.increase', { name: fieldLabel })} onPress={() => onStep(1)}>
          <Icon name="add" size={26} />
        </Key>
      </View>
      <View style={styles.row}>
        {renderDigitKeys('789')}
        <Key label={t('trims.decrease', { name: fieldLabel })} onPress={() => onStep(-1)}>
          <Icon name="remove" size={26} />
        </Key>
      </View>
      <View style={styles.row}>
        <Key label={presetLabel} onPress={props.onPreset}>
          <AppText variant="button">{presetLabel}</AppText>
        </Key>
        {renderDigitKeys('0')}
        {hasDecimalPoint && renderCharacterKey('.', t('settings.keypad.decimalPoint'))}
        <Key
          label={t('settings.keypad.set')}
          onPress={props.onSubmit}
          style={[styles.submitKey, !hasDecimalPoint && styles.wideKey]}
        >
          <AppText variant="heading" color="textOnFill">
            {t('settings.keypad.set')}
          </AppText>
        </Key>
      </View>
    </View>
  );
}

interface KeyProps {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Key({ label, onPress, style, children }: KeyProps) {
  const styles = usePaletteStyles(buildStyles);
  const { haptics } = useServices();
  return (
    <Touchable
      aria-label={label}
      onPress={() => {
        haptics.playEffect('selection');
        onPress();
      }}
      style={[styles.key, style]}
    >
      {children}
    </Touchable>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    keypad: { flexGrow: 1, gap: KEY_GAP, maxHeight: 320 },
    row: { flexDirection: 'row', flexGrow: 1, gap: KEY_GAP },
    key: {
      ...buildSurfaceStyle(palette, RADII.tile),
      flexGrow: 1,
      flexBasis: 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
    // Two keys, their borders and the gap between them, so the columns stay aligned.
    wideKey: { flexGrow: 2, flexBasis: 4 + KEY_GAP },
    submitKey: { backgroundColor: palette.textPrimary },
    digit: { fontSize: 24 },
  });
}
