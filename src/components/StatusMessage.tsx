import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface StatusMessageProps {
  iconName: IconName;
  title: string;
  message?: string;
  /** Actions or a progress bar, shown below the text. */
  children?: ReactNode;
}

/** An empty, loading or error state, centred in its parent. */
export function StatusMessage({ iconName, title, message, children }: StatusMessageProps) {
  return (
    <View style={styles.container}>
      <IconTile iconName={iconName} />
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    width: '100%',
    maxWidth: 440,
    padding: 16,
  },
  text: { textAlign: 'center' },
});
