import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { SectionLabel } from '../SectionLabel';

export interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

export interface SettingNoteProps {
  children: string;
}

/** Explains the control above it. */
export function SettingNote({ children }: SettingNoteProps) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.note}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  note: { paddingHorizontal: 4 },
});
