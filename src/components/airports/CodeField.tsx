import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useAirports } from '../../hooks/useAirports';
import { usePalette, usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII, TEXT_STYLES, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { buildSurfaceStyle } from '../Card';
import type { CodeEntry } from './useCodeEntry';

export interface CodeFieldProps {
  entry: CodeEntry;
}

/**
 * Takes `CodeKeypad`, a hardware keyboard or pasted text. The system keyboard stays closed: it
 * would cover half of a landscape phone, and ignores the colour mode.
 */
export function CodeField({ entry }: CodeFieldProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = usePaletteStyles(buildStyles);
  const isTableLoaded = useAirports((state) => state.table !== null);
  return (
    <TextInput
      aria-label={t('airports.code.label')}
      value={entry.text}
      placeholder={t('airports.code.placeholder')}
      readOnly={!isTableLoaded}
      onFocus={entry.startEditing}
      onChangeText={entry.changeText}
      onSubmitEditing={entry.submit}
      submitBehavior="submit"
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      disableFullscreenUI
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      allowFontScaling={false}
      placeholderTextColor={palette.textSecondary}
      selectionColor={palette.textSecondary}
      style={[styles.field, entry.isEditing && styles.editingField]}
    />
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    field: {
      ...buildSurfaceStyle(palette, RADII.card),
      ...TEXT_STYLES.number,
      width: 84,
      minHeight: TOUCH_TARGET_SIZE,
      padding: 0,
      color: palette.textPrimary,
      fontSize: 21,
      textAlign: 'center',
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    editingField: { borderColor: palette.textPrimary, borderWidth: 2 },
  });
}
