import { StyleSheet, View } from 'react-native';
import { PillButton } from '../PillButton';
import { StatusMessage, type StatusMessageProps } from '../StatusMessage';

interface PromptAction {
  readonly label: string;
  readonly onPress: () => void;
}

export interface SheetPromptProps extends StatusMessageProps {
  primaryAction?: PromptAction;
  secondaryAction?: PromptAction;
}

/** A question or a result in a sheet, with its buttons side by side where they fit. */
export function SheetPrompt({ primaryAction, secondaryAction, ...messageProps }: SheetPromptProps) {
  return (
    <View style={styles.prompt}>
      <StatusMessage {...messageProps} />
      <View style={styles.buttons}>
        {secondaryAction && (
          <PillButton {...secondaryAction} emphasis="secondary" style={styles.button} />
        )}
        {primaryAction && <PillButton {...primaryAction} style={styles.button} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the buttons in one position while the message changes.
  prompt: { alignSelf: 'center', width: '100%', maxWidth: 440, minHeight: 284 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
