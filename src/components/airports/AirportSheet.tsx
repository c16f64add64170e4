import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Airport } from '../../airports/airport';
import { useAirports } from '../../hooks/useAirports';
import { useRuntime } from '../../hooks/useRuntime';
import { AppText } from '../AppText';
import { PillButton } from '../PillButton';
import { Sheet } from '../Sheet';
import { formatAirportDataDate } from '../formatValues';
import { CodeField } from './CodeField';
import { CodeKeypad } from './CodeKeypad';
import { CodeReadout } from './CodeReadout';
import { NearestAirportList } from './NearestAirportList';
import { useCodeEntry } from './useCodeEntry';
import { useIsWidePortrait } from './useIsWidePortrait';

export interface AirportSheetProps {
  onClose: () => void;
}

export function AirportSheet({ onClose }: AirportSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('airports.title')} onClose={onClose} isFullHeight>
      <AirportSheetContent onClose={onClose} />
    </Sheet>
  );
}

function AirportSheetContent({ onClose }: AirportSheetProps) {
  const { airports, services } = useRuntime();
  const entry = useCodeEntry();
  const isWide = useIsWidePortrait();

  function selectAndClose(airport: Airport): void {
    services.haptics.playEffect('selection');
    airports.selectAirport(airport);
    onClose();
  }

  return (
    <>
      <View style={styles.codeRow}>
        <CodeField entry={entry} />
        <CodeReadout result={entry.result} isWide={isWide} />
      </View>
      {entry.isEditing ? (
        <CodeKeypad entry={entry} />
      ) : (
        <>
          <NearestAirportList onSelect={selectAndClose} />
          <AirportSheetFooter />
        </>
      )}
    </>
  );
}

function AirportSheetFooter() {
  const { t } = useTranslation();
  const { airports } = useRuntime();
  const selectedAirport = useAirports((state) => state.selectedAirport);
  return (
    <>
      {selectedAirport && (
        <PillButton
          label={t('airports.clear', { ident: selectedAirport.ident })}
          emphasis="secondary"
          onPress={() => airports.selectAirport(null)}
        />
      )}
      <AppText variant="caption" color="textSecondary" style={styles.credit}>
        {t('airports.dataCredit', { date: formatAirportDataDate() })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  codeRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  credit: { textAlign: 'center' },
});
