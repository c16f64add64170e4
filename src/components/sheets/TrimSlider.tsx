import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NumberRange } from '../../config/limits';
import { useServices } from '../../hooks/useRuntime';
import { usePalette } from '../../theme/PaletteContext';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { formatSignedAngle } from '../../utils/formatSignedAngle';
import { stepValue, type StepDirection } from '../../utils/stepValue';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export interface TrimSliderProps {
  label: string;
  /** Shown after the label. */
  detail?: string;
  valueDeg: number;
  rangeDeg: NumberRange;
  stepDeg: number;
  onChange: (valueDeg: number) => void;
}

/** A slider between two step buttons, which stay usable in turbulence. */
export function TrimSlider({
  label,
  detail,
  valueDeg,
  rangeDeg,
  stepDeg,
  onChange,
}: TrimSliderProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { haptics } = useServices();
  const valueText = formatSignedAngle(valueDeg, stepDeg < 1 ? 1 : 0);

  const applyStep = (direction: StepDirection) => {
    haptics.playEffect('selection');
    onChange(stepValue(valueDeg, direction, stepDeg, rangeDeg));
  };

  return (
    <View style={styles.trim}>
      <View style={styles.row}>
        <AppText style={styles.label}>
          {label}
          {detail !== undefined && (
            <AppText variant="caption" color="textSecondary">{`  ${detail}`}</AppText>
          )}
        </AppText>
        <AppText variant="number">{valueText}</AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          iconName="remove"
          label={t('trims.decrease', { name: label })}
          onPress={() => applyStep(-1)}
        />
        <Slider
          accessibilityLabel={label}
          aria-valuetext={valueText}
          // The library treats a value of 0 as unset, so its scale starts at 0 at the left end.
          value={valueDeg - rangeDeg.minimum}
          minimumValue={0}
          maximumValue={rangeDeg.maximum - rangeDeg.minimum}
          step={stepDeg}
          onValueChange={(positionDeg) => onChange(positionDeg + rangeDeg.minimum)}
          // Both halves have one colour, because the neutral value is in the middle.
          minimumTrackTintColor={palette.textSecondary}
          maximumTrackTintColor={palette.textSecondary}
          thumbTintColor={palette.textPrimary}
          thumbSize={28}
          style={styles.slider}
        />
        <IconButton
          iconName="add"
          label={t('trims.increase', { name: label })}
          onPress={() => applyStep(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  trim: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
});
