import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Airport } from '../../airports/airport';
import type { NearestAirportsQuery } from '../../airports/AirportTable';
import { useAirports } from '../../hooks/useAirports';
import { useSettings } from '../../hooks/useRuntime';
import { SectionLabel } from '../SectionLabel';
import { StatusMessage } from '../StatusMessage';
import { NearestAirportRow } from './NearestAirportRow';
import { useIsWidePortrait } from './useIsWidePortrait';
import { useNoPositionAdvice } from './useNoPositionAdvice';

const NEAREST_LAND_AIRPORTS: NearestAirportsQuery = { maximumCount: 10, lastKind: 'small' };

export interface NearestAirportListProps {
  onSelect: (airport: Airport) => void;
}

export function NearestAirportList({ onSelect }: NearestAirportListProps) {
  const { t } = useTranslation();
  const { table, ownship, selectedAirport } = useAirports((state) => state);
  const headingReference = useSettings((settings) => settings.headingRef);
  const hasTwoColumns = useIsWidePortrait();
  const noPositionAdvice = useNoPositionAdvice('nearestMessage');

  if (table === null) {
    return <StatusMessage iconName="hourglass-outline" title={t('airports.nearest.loading')} />;
  }
  if (ownship === null) {
    return (
      <StatusMessage
        iconName="locate-outline"
        title={t('airports.noPosition.title')}
        message={noPositionAdvice}
      />
    );
  }
  const title = t(`airports.nearest.title.${headingReference}`);
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <View role="radiogroup" aria-label={title} style={styles.list}>
        {table.findNearest(ownship.position, NEAREST_LAND_AIRPORTS).map((airport) => (
          <NearestAirportRow
            key={airport.id}
            airport={airport}
            isSelected={airport.id === selectedAirport?.id}
            onPress={() => onSelect(airport)}
            style={hasTwoColumns ? styles.halfRow : styles.fullRow}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  fullRow: { width: '100%' },
  halfRow: { flexBasis: '45%', flexGrow: 1 },
});
