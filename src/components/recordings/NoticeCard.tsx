import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';

export interface NoticeCardProps {
  iconName: IconName;
  isCaution?: boolean;
  title: string;
  message: string;
  /** Buttons. They move below the text in a narrow card. */
  children?: ReactNode;
}

export function NoticeCard({ iconName, isCaution, title, message, children }: NoticeCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <Icon name={iconName} size={24} color={isCaution ? 'cautionFlag' : 'textPrimary'} />
        <View style={styles.text}>
          <AppText variant="button">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  explanation: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  text: { flex: 1, gap: 2 },
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
