import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

const MINIMUM_TWO_COLUMN_WIDTH = 620;

export interface ColumnLayoutProps {
  firstColumn: ReactNode;
  secondColumn: ReactNode;
}

/** Two scrolling columns side by side, or one after the other in a narrow window. */
export function ColumnLayout({ firstColumn, secondColumn }: ColumnLayoutProps) {
  const hasTwoColumns = useWindowDimensions().width >= MINIMUM_TWO_COLUMN_WIDTH;
  const columnStyle = [styles.column, hasTwoColumns && styles.sharedWidth];
  return (
    <ScrollView contentContainerStyle={[styles.content, hasTwoColumns && styles.row]}>
      <View style={columnStyle}>{firstColumn}</View>
      <View style={columnStyle}>{secondColumn}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, paddingTop: 4, paddingBottom: 20 },
  row: { flexDirection: 'row' },
  column: { gap: 18 },
  sharedWidth: { flex: 1 },
});
