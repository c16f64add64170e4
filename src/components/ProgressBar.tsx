import { StyleSheet, View } from 'react-native';
import { usePaletteStyles } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';
import { RADII } from '../theme/tokens';

export interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = usePaletteStyles(buildStyles);
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      height: 8,
      borderRadius: RADII.pill,
      backgroundColor: palette.border,
    },
    fill: { height: 8, borderRadius: RADII.pill, backgroundColor: palette.textPrimary },
  });
}
