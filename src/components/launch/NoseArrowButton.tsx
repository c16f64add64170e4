import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { buildSurfaceStyle } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const DIRECTIONS = ['up', 'right', 'down', 'left'] as const;

export interface NoseArrowButtonProps {
  /** A multiple of 90, clockwise from the upper edge of the display. */
  noseScreenAngleDeg: number;
  size: number;
}

/** Shows where the nose of a flat mount points. A tap turns it by 90°. */
export function NoseArrowButton({ noseScreenAngleDeg, size }: NoseArrowButtonProps) {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const { flightSession, services } = useRuntime();
  const direction = DIRECTIONS[noseScreenAngleDeg / 90];
  return (
    <Touchable
      aria-label={t(`launch.alignment.noseDirections.${direction}`)}
      accessibilityHint={t('launch.alignment.rotateNose')}
      onPress={() => {
        services.haptics.playEffect('selection');
        flightSession.rotateFlatNose();
      }}
      style={[styles.button, { minWidth: size, minHeight: size }]}
    >
      <View style={{ transform: [{ rotate: `${noseScreenAngleDeg}deg` }] }}>
        <Icon name="arrow-up" size={size * 0.55} />
      </View>
      <AppText variant="sectionLabel">{t('launch.alignment.nose')}</AppText>
    </Touchable>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    button: {
      ...buildSurfaceStyle(palette, RADII.card),
      borderColor: palette.textSecondary,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
}
