import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import { useUndoableChange } from '../../hooks/useUndoableChange';
import type { Settings } from '../../stores/settingsStore';
import { AppText } from '../AppText';
import { Sheet } from '../Sheet';
import { Keypad } from './Keypad';
import type { NumberFieldBuilder } from './numberFields';
import { NumberInput } from './NumberInput';
import { SheetPrompt } from './SheetPrompt';
import { useNumberEntry } from './useNumberEntry';

export interface NumberSheetProps {
  title: string;
  hint: string;
  fieldBuilders: readonly NumberFieldBuilder[];
  initialFieldIndex?: number;
  hasDecimalPoint?: boolean;
  /** A key that applies `changes`, shows `message` with Undo and closes the sheet. */
  preset: { label: string; changes: Partial<Settings>; message: string };
  /** A control shown beside the fields. */
  accessory?: ReactNode;
  onClose: () => void;
}

/** Edits numeric settings with a keypad, and asks before it discards typed text. */
export function NumberSheet(props: NumberSheetProps) {
  const { title, hint, preset, hasDecimalPoint = false, accessory, onClose } = props;
  const entry = useNumberEntry(props.fieldBuilders, props.initialFieldIndex ?? 0);
  const applyUndoableChange = useUndoableChange(useRuntime().settingsStore);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (isConfirmingDiscard) {
    const keepEditing = () => setIsConfirmingDiscard(false);
    return (
      <Sheet title={title} onClose={keepEditing}>
        <DiscardPrompt onDiscard={onClose} onKeepEditing={keepEditing} />
      </Sheet>
    );
  }

  const submitDrafts = () => {
    if (entry.commitDrafts()) onClose();
  };
  const applyPreset = () => {
    applyUndoableChange(preset.changes, preset.message);
    onClose();
  };

  return (
    <Sheet title={title} onClose={entry.hasDraft ? () => setIsConfirmingDiscard(true) : onClose}>
      <View style={styles.content}>
        <View style={styles.fields}>
          {entry.fields.map((field, index) => (
            <NumberInput
              key={field.label}
              field={field}
              text={entry.drafts[index]}
              isActive={index === entry.activeIndex}
              isInvalid={index === entry.invalidIndex}
              onActivate={() => entry.setActiveIndex(index)}
              onChangeText={(text) => entry.setDraft(index, text)}
              onSubmit={submitDrafts}
            />
          ))}
          {accessory}
        </View>
        {entry.invalidIndex === null ? (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        ) : (
          <AppText role="alert" aria-live="assertive" variant="caption" color="cautionFlag">
            {entry.fields[entry.invalidIndex].rangeMessage}
          </AppText>
        )}
        <Keypad
          fieldLabel={entry.fields[entry.activeIndex].label}
          presetLabel={preset.label}
          hasDecimalPoint={hasDecimalPoint}
          onCharacter={entry.appendCharacter}
          onDelete={entry.deleteCharacter}
          onStep={entry.stepActiveField}
          onPreset={applyPreset}
          onSubmit={submitDrafts}
        />
      </View>
    </Sheet>
  );
}

interface DiscardPromptProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

function DiscardPrompt({ onDiscard, onKeepEditing }: DiscardPromptProps) {
  const { t } = useTranslation();
  return (
    <SheetPrompt
      iconName="keypad-outline"
      title={t('settings.keypad.discardTitle')}
      message={t('settings.keypad.discardMessage')}

      primaryAction={{ label: t('settings.keypad.keepEditing'), onPress: onKeepEditing }}
      secondaryAction={{ label: t('settings.keypad.discard'), onPress: onDiscard }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignSelf: 'center', gap: 6, width: '100%', maxWidth: 480 },
  fields: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
