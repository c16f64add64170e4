import { StyleSheet, TextInput, View } from 'react-native';
import { usePalette, usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII, TEXT_STYLES, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { buildSurfaceStyle } from '../Card';
import type { NumberField } from './numberFields';

const MAXIMUM_TEXT_LENGTH = 16;
/** The digits are already large, and a taller field would push keys out of a small window. */
const FIELD_FONT_SCALE = 1.1;

export interface NumberInputProps {
  field: NumberField;
  /** While empty, the stored value shows in its place. */
  text: string;
  isActive: boolean;
  isInvalid: boolean;
  onActivate: () => void;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** Takes its text from the sheet's keypad, a hardware keyboard or the clipboard. */
export function NumberInput(props: NumberInputProps) {
  const { field, text, isActive, isInvalid, onActivate, onChangeText, onSubmit } = props;
  const palette = usePalette();
  const styles = usePaletteStyles(buildStyles);
  return (
    <View style={[styles.frame, isActive && styles.activeFrame, isInvalid && styles.invalidFrame]}>
      <View aria-hidden style={styles.labels}>
        {[field.label, field.unitText].map((label) => (
          <AppText
            key={label}
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={FIELD_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        ))}
      </View>
      <TextInput
        aria-label={field.label}
        accessibilityHint={field.rangeMessage}
        value={text}
        placeholder={field.valueText}
        placeholderTextColor={palette.textSecondary}
        selectionColor={palette.textSecondary}
        maxLength={MAXIMUM_TEXT_LENGTH}
        maxFontSizeMultiplier={FIELD_FONT_SCALE}
        // The system keyboard would cover the field in landscape, and ignores the colour mode.
        showSoftInputOnFocus={false}
        caretHidden
        autoCorrect={false}
        onFocus={onActivate}
        onPressIn={onActivate}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
    </View>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    frame: { ...buildSurfaceStyle(palette, RADII.tile), flex: 1, borderWidth: 2 },
    activeFrame: { borderColor: palette.textPrimary },
    invalidFrame: { borderColor: palette.cautionFlag },
    labels: {
      position: 'absolute',
      top: 2,
      left: 10,
      right: 10,
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: 4,
    },
    label: { flexShrink: 1, fontSize: 12 },
    // It fills the frame, so a tap on the label also activates the field.
    input: {
      ...TEXT_STYLES.number,
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: 10,
      paddingTop: 18,
      paddingBottom: 2,
      fontSize: 26,
      color: palette.textPrimary,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  });
}
