import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import { MAXIMUM_NAME_LENGTH, normalizeName } from '../../recording/library/editRecording';
import type { Recording } from '../../recording/recording';
import { usePalette, usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { MAXIMUM_FONT_SCALE, RADII, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { buildSurfaceStyle } from '../Card';
import { PillButton } from '../PillButton';
import { Sheet } from '../Sheet';

export interface RenameSheetProps {
  recording: Recording;
  onClose: () => void;
}

/** The field and its button share the first line, which stays above a landscape keyboard. */
export function RenameSheet({ recording, onClose }: RenameSheetProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = usePaletteStyles(buildStyles);
  const { library } = useRuntime().recordings;
  const [typedName, setTypedName] = useState(recording.name);
  const [problem, setProblem] = useState<'emptyName' | 'failed' | 'unsaved' | null>(null);
  const name = normalizeName(typedName);

  const saveName = () => {
    if (name === '') return setProblem('emptyName');
    try {
      library.renameRecording(recording.id, name);
      onClose();
    } catch {
      setProblem('failed');
    }
  };

  const confirmClose = () => {
    const hasUnsavedName = name !== '' && name !== recording.name;
    if (hasUnsavedName && problem === null) setProblem('unsaved');
    else onClose();
  };

  return (
    <Sheet title={t('recordings.rename.title')} onClose={confirmClose}>
      <View style={styles.line}>
        <TextInput
          aria-label={t('recordings.rename.field')}
          placeholder={t('recordings.rename.field')}
          value={typedName}
          onChangeText={(text) => {
            setTypedName(text);
            setProblem(null);
          }}
          onSubmitEditing={saveName}
          maxLength={MAXIMUM_NAME_LENGTH}
          autoFocus
          selectTextOnFocus
          autoCorrect={false}
          disableFullscreenUI
          returnKeyType="done"
          submitBehavior="submit"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          placeholderTextColor={palette.textSecondary}
          selectionColor={palette.textSecondary}
          style={styles.field}
        />
        <PillButton label={t('recordings.rename.save')} onPress={saveName} />
      </View>
      {problem !== null && (
        <View style={styles.line}>
          <AppText role="alert" variant="caption" style={styles.problem}>
            {t(`recordings.rename.${problem}`)}
          </AppText>
          {problem === 'unsaved' && (
            <PillButton
              emphasis="secondary"
              label={t('recordings.rename.discard')}
              onPress={onClose}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    field: {
      ...buildSurfaceStyle(palette, RADII.tile),
      borderColor: palette.textSecondary,
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: 14,
      color: palette.textPrimary,
      fontSize: 16,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    problem: { flex: 1 },
  });
}
