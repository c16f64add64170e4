import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Recording } from '../../recording/recording';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { buildSurfaceStyle } from '../Card';
import { Icon } from '../Icon';
import { formatPeakG, formatStopReason } from './recordingText';

export interface RecordingOutcomeProps {
  recording: Recording;
}

/** The stop reason, marked unless the pilot stopped it. */
export function StopReasonBadge({ recording }: RecordingOutcomeProps) {
  const styles = usePaletteStyles(buildStyles);
  const isUnplanned = recording.stopReason !== 'user';
  return (
    <View style={styles.badge}>
      {isUnplanned && <Icon name="warning" size={13} color="cautionFlag" />}
      <AppText
        variant="caption"
        color={isUnplanned ? 'textPrimary' : 'textSecondary'}
        style={styles.badgeText}
      >
        {formatStopReason(recording)}
      </AppText>
    </View>
  );
}

export function PeakGFigure({ recording }: RecordingOutcomeProps) {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  return (
    <View style={styles.figure}>
      <AppText variant="sectionLabel" color="textSecondary" style={styles.figureLabel}>
        {t('recordings.peak')}
      </AppText>
      <AppText variant="number">{formatPeakG(recording.peakG)}</AppText>
    </View>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    badge: {
      ...buildSurfaceStyle(palette, RADII.tile),
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingHorizontal: 10,
      paddingVertical: 4,
    },
    badgeText: { flexShrink: 1 },
    figure: { minWidth: 44, alignItems: 'flex-end' },
    figureLabel: { fontSize: 11 },
  });
}
