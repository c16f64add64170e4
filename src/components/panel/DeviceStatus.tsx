import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useFlightState, useServices } from '../../hooks/useRuntime';
import type { BatteryState } from '../../services/deviceServices';
import { usePalette } from '../../theme/PaletteContext';
import { RADII } from '../../theme/tokens';
import { Icon } from '../Icon';
import { buildBackdropStyle } from '../instruments/instrumentStyles';
import { InstrumentText } from '../instruments/InstrumentText';

const LOW_BATTERY_PERCENTAGE = 20;

export interface DeviceStatusProps {
  scale: number;
}

/** GPS accuracy and battery level. */
export function DeviceStatus({ scale }: DeviceStatusProps) {
  const palette = usePalette();
  const spacing = { gap: 10 * scale, height: 34 * scale, paddingHorizontal: 11 * scale };
  return (
    <View style={[buildBackdropStyle(palette, RADII.pill), styles.row, spacing]}>
      <GpsStatus scale={scale} />
      <BatteryStatus scale={scale} />
    </View>
  );
}

function GpsStatus({ scale }: DeviceStatusProps) {
  const { t } = useTranslation();
  const accuracyM = useFlightState(({ gps: { horizontalAccuracyM } }) =>
    horizontalAccuracyM === null ? null : Math.ceil(horizontalAccuracyM),
  );
  return (
    <InstrumentText
      fontSize={14 * scale}
      color={accuracyM === null ? 'cautionFlag' : 'textPrimary'}
    >
      {accuracyM === null ? t('panel.gps.noFix') : t('panel.gps.accuracy', { accuracyM })}
    </InstrumentText>
  );
}

function BatteryStatus({ scale }: DeviceStatusProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { battery } = useServices();
  const [{ level, isCharging }, setState] = useState<BatteryState>({
    level: null,
    isCharging: false,
  });
  useEffect(() => battery.subscribe(setState), [battery]);

  const percentage = level === null ? null : Math.round(level * 100);
  const isLow = percentage !== null && percentage <= LOW_BATTERY_PERCENTAGE && !isCharging;
  const color = isLow ? 'cautionFlag' : 'textPrimary';
  const levelText = percentage === null ? t('common.unknownValue') : `${percentage}%`;
  const condition = isCharging ? 'charging' : isLow ? 'low' : 'normal';
  return (
    <View
      accessible
      role="img"
      aria-label={t(`panel.battery.${condition}`, { level: levelText })}
      style={[styles.row, { gap: 3 * scale }]}
    >
      {isCharging && <Icon name="flash" size={13 * scale} />}
      <Svg width={24 * scale} height={13 * scale} viewBox="0 0 24 13">
        <Rect
          x={0.75}
          y={0.75}
          width={20}
          height={11.5}
          rx={3}
          fill="none"
          stroke={palette[color]}
          strokeWidth={1.3}
        />
        <Rect
          x={2.75}
          y={2.75}
          width={16 * (level ?? 0)}
          height={7.5}
          rx={1.2}
          fill={palette[color]}
        />
        <Path d="M22.7 5v3" stroke={palette[color]} strokeWidth={1.6} strokeLinecap="round" />
      </Svg>
      <InstrumentText fontSize={14 * scale} color={color}>
        {levelText}
      </InstrumentText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
