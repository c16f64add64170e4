import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../hooks/useRuntime';
import { usePaletteStyles } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';
import { RADII } from '../theme/tokens';
import { AppText } from './AppText';
import { buildSurfaceStyle } from './Card';
import { Touchable } from './Touchable';

export interface PillOption<Value> {
  value: Value;
  label: string;
  isDisabled?: boolean;
}

export interface PillSelectorProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly PillOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function PillSelector<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
  style,
}: PillSelectorProps<Value>) {
  const styles = usePaletteStyles(buildStyles);
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => {
              haptics.playEffect('selection');
              onSelect(option.value);
            }}
            style={styles.option}
          >
            <View style={[styles.fill, isSelected && styles.selectedFill]}>
              <AppText
                variant="button"
                color={isSelected ? 'textOnFill' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    group: { ...buildSurfaceStyle(palette, RADII.pill), flexDirection: 'row' },
    option: { flexGrow: 1, flexShrink: 1, padding: 4 },
    fill: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: 10,
      borderRadius: RADII.pill,
    },
    selectedFill: { backgroundColor: palette.textPrimary },
    label: { textAlign: 'center' },
  });
}
