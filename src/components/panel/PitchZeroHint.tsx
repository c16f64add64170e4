import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import { RADII } from '../../theme/tokens';
import { buildSurfaceStyle } from '../Card';
import { Icon } from '../Icon';
import type { InstrumentLayout } from '../instruments/instrumentLayout';
import { InstrumentText } from '../instruments/InstrumentText';

export interface PitchZeroHintProps {
  layout: InstrumentLayout;
}

/** Points at the aircraft symbol when the mount's lean shows as pitch on the ground. */
export function PitchZeroHint({ layout }: PitchZeroHintProps) {
  const { centerX, centerY, aircraftHalfSpan, scale } = layout;
  const { t } = useTranslation();
  const palette = usePalette();
  const hintStyle = {
    ...buildSurfaceStyle(palette, RADII.tile * scale),
    borderColor: palette.textSecondary,
    left: centerX - aircraftHalfSpan,
    top: centerY + 24 * scale,
    width: 2 * aircraftHalfSpan,
    gap: 8 * scale,
    padding: 8 * scale,
  };
  return (
    <View accessible role="alert" style={[hintStyle, styles.hint]}>
      <Icon name="arrow-up" size={20 * scale} />
      <InstrumentText fontSize={14 * scale} style={styles.text}>
        {t('panel.aircraft.hint')}
      </InstrumentText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  text: { flex: 1 },
});
