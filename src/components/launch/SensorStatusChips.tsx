import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useFlightState } from '../../hooks/useRuntime';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { buildSurfaceStyle } from '../Card';
import { Icon } from '../Icon';

/** The state of the mount and of each sensor during alignment. */
export function SensorStatusChips() {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const barometerStatus = useFlightState((state) => state.altitude.barometerStatus);
  return (
    <View style={styles.row}>
      <MotionSensorChips />
      <GpsChip />
      <StatusChip label={t(`launch.status.barometer.${barometerStatus}`)} />
    </View>
  );
}

function MotionSensorChips() {
  const { t } = useTranslation();
  const { reason, mountKind, isVibrationHigh } = useFlightState(({ attitude }) => ({
    reason: attitude.reason,
    mountKind: attitude.mount?.kind,
    isVibrationHigh: attitude.isVibrationHigh,
  }));
  if (reason === 'noGyroData' || reason === 'noAccelerometerData') {
    return <StatusChip label={t(`launch.status.${reason}`)} isCaution />;
  }
  return (
    <>
      <StatusChip label={t(`launch.status.mount.${mountKind ?? 'waiting'}`)} />
      <StatusChip
        label={t(`launch.status.vibration.${isVibrationHigh ? 'high' : 'low'}`)}
        isCaution={isVibrationHigh}
      />
    </>
  );
}

function GpsChip() {
  const { t } = useTranslation();
  const access = useLocationAccess();
  const accuracyM = useFlightState(({ gps }) =>
    gps.horizontalAccuracyM === null ? null : Math.ceil(gps.horizontalAccuracyM),
  );
  if (access !== null && access !== 'granted') {
    return <StatusChip label={t(`launch.status.gps.${access}`)} isCaution />;
  }
  if (accuracyM === null) return <StatusChip label={t('launch.status.gps.searching')} />;
  return <StatusChip label={t('launch.status.gps.accuracy', { accuracyM })} />;
}

interface StatusChipProps {
  label: string;
  isCaution?: boolean;
}

function StatusChip({ label, isCaution = false }: StatusChipProps) {
  const styles = usePaletteStyles(buildStyles);
  return (
    <View style={[styles.chip, isCaution && styles.cautionChip]}>
      {isCaution && <Icon name="warning-outline" size={15} color="cautionFlag" />}
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
    chip: {
      ...buildSurfaceStyle(palette, RADII.pill),
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 13,
      paddingVertical: 6,
    },
    cautionChip: { borderColor: palette.cautionFlag },
  });
}
