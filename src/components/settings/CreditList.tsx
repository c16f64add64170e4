import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DATA_SOURCES } from '../../airports/dataSources';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { formatAirportDataDate } from '../formatValues';

const CREDITS = [
  ...DATA_SOURCES,
  { id: 'fonts', credit: 'Barlow and Fredoka', license: 'SIL OFL 1.1' },
  { id: 'icons', credit: 'Ionicons', license: 'MIT' },
] as const;

/** The source, licence and date of the bundled data and artwork. */
export function CreditList() {
  const { t } = useTranslation();
  const dateTexts: Partial<Record<(typeof CREDITS)[number]['id'], string>> = {
    airports: t('settings.about.dataDate', {
      date: formatAirportDataDate(),
    }),
    magneticModel: t('settings.about.magneticModelValidity'),
  };
  return CREDITS.map(({ id, credit, license }) => (
    <Card key={id} style={styles.card}>
      <View style={styles.titleRow}>
        <AppText>{t(`settings.about.sources.${id}`)}</AppText>
        {dateTexts[id] !== undefined && <AppText variant="caption">{dateTexts[id]}</AppText>}
      </View>
      <AppText variant="caption" color="textSecondary">{`${credit} · ${license}`}</AppText>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { paddingVertical: 9 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
