import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useLiveReadings } from '../hooks/useLiveReadings';
import { useFlightState } from '../hooks/useRuntime';
import { usePalette, usePaletteStyles } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';
import { RADII } from '../theme/tokens';
import { AppText } from './AppText';
import { buildSurfaceStyle } from './Card';
import { Horizon } from './instruments/Horizon';
import { useAttitudeReadings } from './instruments/useAttitudeReadings';
import { Touchable } from './Touchable';

const DIAL_SIZE = 38;
const DIAL_RADIUS = DIAL_SIZE / 2;
const HORIZON_LIMIT = DIAL_RADIUS * 0.65;

/** A live miniature of the horizon. A tap returns to the panel. */
export function HorizonChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = usePaletteStyles(buildStyles);
  return (
    <Touchable onPress={() => navigation.dispatch(StackActions.popTo('Panel'))} style={styles.chip}>
      <HorizonDial />
      <AppText variant="button">{t('panel.chip')}</AppText>
    </Touchable>
  );
}

function HorizonDial() {
  const palette = usePalette();
  const styles = usePaletteStyles(buildStyles);
  const { rollDeg, pitchDeg, horizonStyle, failureStyle } = useAttitudeReadings(useLiveReadings());
  const hasCaution = useFlightState(
    ({ attitude }) => attitude.status !== 'valid' || attitude.isPitchZeroSuspect,
  );
  return (
    <View aria-hidden style={styles.dial}>
      <Animated.View testID="chip-attitude" style={[StyleSheet.absoluteFill, horizonStyle]}>
        <Horizon
          testID="chip-horizon"
          rollDeg={rollDeg}
          pitchDeg={pitchDeg}
          centerX={DIAL_RADIUS}
          centerY={DIAL_RADIUS}
          radius={DIAL_RADIUS}
          pointsPerPitchDeg={HORIZON_LIMIT / 25}
          horizontalLimit={HORIZON_LIMIT}
          verticalLimit={HORIZON_LIMIT}
          scale={0.4}
        />
        <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={StyleSheet.absoluteFill}>
          <Path
            d="M5 17.5h10v3H5zM23 17.5h10v3H23zM17.5 17.5h3v3h-3z"
            fill={palette.textPrimary}
            stroke={palette.background}
          />
        </Svg>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, failureStyle]}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
          <Path d="M6 6l26 26M32 6L6 32" stroke={palette.cautionFlag} strokeWidth={2.5} />
        </Svg>
      </Animated.View>
      <View testID="chip-ring" style={[styles.ring, hasCaution && styles.cautionRing]} />
    </View>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    chip: {
      ...buildSurfaceStyle(palette, RADII.pill),
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: 4,
      paddingRight: 16,
    },
    dial: {
      width: DIAL_SIZE,
      height: DIAL_SIZE,
      borderRadius: DIAL_RADIUS,
      overflow: 'hidden',
      backgroundColor: palette.background,
    },
    ring: {
      position: 'absolute',
      inset: 0,
      borderRadius: DIAL_RADIUS,
      borderWidth: 1,
      borderColor: palette.border,
    },
    cautionRing: { borderWidth: 2.5, borderColor: palette.cautionFlag },
  });
}
