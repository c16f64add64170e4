import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentSecond } from '../../hooks/useCurrentSecond';
import { useSettings } from '../../hooks/useRuntime';
import { usePalette } from '../../theme/PaletteContext';
import { RADII } from '../../theme/tokens';
import { buildBackdropStyle } from '../instruments/instrumentStyles';
import { InstrumentText } from '../instruments/InstrumentText';

export interface ClockProps {
  scale: number;
  /** Gives a narrow clock, with its label under the time. */
  width?: number;
}

export function Clock({ scale, width }: ClockProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const clockMode = useSettings((settings) => settings.clockMode);
  const now = useCurrentSecond();
  const time = clockMode === 'utc' ? now.toISOString().slice(11, 19) : format(now, 'HH:mm:ss');
  const isNarrow = width !== undefined;
  const wideStyle = [styles.wideClock, { gap: 7 * scale, paddingHorizontal: 13 * scale }];
  return (
    <View
      accessible
      role="timer"
      testID="clock"
      style={[
        buildBackdropStyle(palette, RADII.tile * scale),
        styles.clock,
        isNarrow ? { width } : wideStyle,
      ]}
    >
      <InstrumentText fontSize={(isNarrow ? 15 : 20) * scale}>{time}</InstrumentText>
      <InstrumentText fontSize={12 * scale} color="textSecondary">
        {t(`panel.clock.${clockMode}`)}
      </InstrumentText>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', justifyContent: 'center' },
  wideClock: { flexDirection: 'row' },
});
