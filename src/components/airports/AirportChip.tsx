import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Airport } from '../../airports/airport';
import { useAirports } from '../../hooks/useAirports';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { buildSurfaceStyle } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { BearingArrow } from './BearingArrow';
import { useAirportText } from './useAirportText';

export interface AirportChipProps {
  onPress: () => void;
}

/** Like the instruments around it, the chip ignores the system font size. */
export function AirportChip({ onPress }: AirportChipProps) {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const airport = useAirports((state) => state.selectedAirport);
  if (airport !== null) return <SelectedAirportChip airport={airport} onPress={onPress} />;
  return (
    <Touchable aria-label={t('airports.chip.nearest')} onPress={onPress} style={styles.chip}>
      <Icon name="locate-outline" size={20} />
      <AppText variant="button" allowFontScaling={false} numberOfLines={2} style={styles.text}>
        {t('airports.chip.nearest')}
      </AppText>
    </Touchable>
  );
}

function SelectedAirportChip({ airport, onPress }: AirportChipProps & { airport: Airport }) {
  const { t } = useTranslation();
  const styles = usePaletteStyles(buildStyles);
  const { bearing, distance, relativeBearingDeg } = useAirportText(airport);
  const { ident, name } = airport;
  return (
    <Touchable
      aria-label={t('airports.chip.label', { ident, name, bearing, distance })}
      onPress={onPress}
      style={styles.chip}
    >
      <BearingArrow relativeBearingDeg={relativeBearingDeg} />
      <View style={styles.text}>
        <AppText
          variant="number"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.guidance}
        >
          {bearing} {distance}
        </AppText>
        <AppText
          variant="number"
          color="textSecondary"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.name}
        >
          {ident} · {name}
        </AppText>
      </View>
    </Touchable>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    chip: {
      ...buildSurfaceStyle(palette, RADII.pill),
      flexDirection: 'row',
      alignItems: 'center',
      flexShrink: 1,
      gap: 7,
      maxWidth: 200,
      paddingLeft: 11,
      paddingRight: 15,
    },
    text: { flexShrink: 1 },
    guidance: { fontSize: 17, lineHeight: 20 },
    name: { fontSize: 13, lineHeight: 16 },
  });
}
