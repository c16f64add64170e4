import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Airport } from '../../airports/airport';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { buildSurfaceStyle } from '../Card';
import { Touchable } from '../Touchable';
import { BearingArrow } from './BearingArrow';
import { useAirportText } from './useAirportText';

export interface NearestAirportRowProps {
  airport: Airport;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function NearestAirportRow({ airport, isSelected, onPress, style }: NearestAirportRowProps) {
  const styles = usePaletteStyles(buildStyles);
  const { bearing, distance, relativeBearingDeg, facts } = useAirportText(airport);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow, style]}
    >
      <BearingArrow relativeBearingDeg={relativeBearingDeg} />
      <View style={styles.text}>
        <View style={styles.figures}>
          <AppText variant="number">{airport.ident}</AppText>
          <AppText variant="number">
            {bearing} {distance}
          </AppText>
        </View>
        <AppText variant="caption" numberOfLines={1}>
          {airport.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {facts}
        </AppText>
      </View>
    </Touchable>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    row: {
      ...buildSurfaceStyle(palette, RADII.card),
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingVertical: 6,
      paddingLeft: 10,
      paddingRight: 14,
    },
    selectedRow: { borderColor: palette.textPrimary },
    text: { flex: 1 },
    figures: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: 8,
    },
  });
}
