import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Airport } from '../../airports/airport';
import { AppText } from '../AppText';
import { useAirportText } from './useAirportText';
import type { CodeEntry, CodeEntryStatus } from './useCodeEntry';

export interface CodeReadoutProps {
  result: CodeEntry['result'];
  /** Uses larger figures and adds the elevation and the runway. */
  isWide: boolean;
}

/** The text beside the code field: the airport's bearing and name, or why there is none. */
export function CodeReadout({ result, isWide }: CodeReadoutProps) {
  return (
    <View style={styles.readout}>
      {typeof result === 'string' ? (
        <StatusText status={result} />
      ) : (
        <GuidanceText airport={result} isWide={isWide} />
      )}
    </View>
  );
}

function StatusText({ status }: { status: CodeEntryStatus }) {
  const { t } = useTranslation();
  const isError = status === 'invalid' || status === 'notFound';
  return (
    <View aria-live="polite">
      <AppText variant="button" color={isError ? 'cautionFlag' : 'textPrimary'}>
        {t(`airports.code.${status}.title`)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t(`airports.code.${status}.detail`)}
      </AppText>
    </View>
  );
}

function GuidanceText({ airport, isWide }: { airport: Airport; isWide: boolean }) {
  const { t } = useTranslation();
  const { bearing, distance, facts } = useAirportText(airport);
  return (
    <>
      <AppText variant="number" style={isWide ? styles.wideGuidance : styles.guidance}>
        {t('airports.bearingAndDistance', { bearing, distance })}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={isWide ? 2 : 1}>
        {isWide ? `${airport.name} · ${facts}` : airport.name}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { flexShrink: 1, justifyContent: 'center' },
  guidance: { fontSize: 15 },
  wideGuidance: { fontSize: 20 },
});
