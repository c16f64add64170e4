import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useServices } from '../../hooks/useRuntime';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { KeypadKey } from './KeypadKey';
import type { CodeEntry } from './useCodeEntry';
import { useKeypadLayout, type KeypadAction } from './useKeypadLayout';

export interface CodeKeypadProps {
  entry: CodeEntry;
}

export function CodeKeypad({ entry }: CodeKeypadProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { letterRows, digitRows } = useKeypadLayout();
  const [isDigitPage, setIsDigitPage] = useState(false);
  useAndroidBackButton(entry.stopEditing);

  const actions: Record<KeypadAction, () => void> = {
    backspace: entry.deleteCharacter,
    close: entry.stopEditing,
    submit: entry.submit,
    digits: () => setIsDigitPage(true),
    letters: () => setIsDigitPage(false),
  };

  function pressKey(name: string): void {
    haptics.playEffect('selection');
    if (name in actions) actions[name as KeypadAction]();
    else entry.appendCharacter(name);
  }

  const rows = isDigitPage && digitRows ? digitRows : letterRows;
  return (
    <View role="group" aria-label={t('airports.keypad.label')} style={styles.keypad}>
      {rows.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((name) => (
            <KeypadKey key={name} name={name} onPress={() => pressKey(name)} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // In the narrowest sheet, six full-size keys extend into the sheet's padding.
  keypad: { flexGrow: 1, alignSelf: 'center', width: '100%', minWidth: 6 * TOUCH_TARGET_SIZE },
  row: { flexDirection: 'row', flexGrow: 1, maxHeight: 68 },
});
