import { StyleSheet, View } from 'react-native';
import { PillButton } from '../PillButton';

export interface PromptAction {
  readonly label: string;
  readonly onPress: () => void;
}

export interface PromptButtonsProps {
  primaryAction?: PromptAction;
  secondaryAction?: PromptAction;
}

/** The answers to a question in a sheet, side by side where they fit. */
export function PromptButtons({ primaryAction, secondaryAction }: PromptButtonsProps) {
  return (
    <View style={styles.row}>
      {secondaryAction && (
        <PillButton {...secondaryAction} emphasis="secondary" style={styles.button} />
      )}
      {primaryAction && <PillButton {...primaryAction} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
