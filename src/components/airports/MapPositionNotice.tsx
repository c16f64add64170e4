import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAirports } from '../../hooks/useAirports';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { useNoPositionAdvice } from './useNoPositionAdvice';

/** Says that the map does not follow the aircraft while there is no fix. */
export function MapPositionNotice() {
  const { t } = useTranslation();
  const hasPosition = useAirports((state) => state.ownship !== null);
  const advice = useNoPositionAdvice('mapMessage');
  if (hasPosition) return null;
  return (
    <Card style={styles.card}>
      <AppText variant="heading" color="cautionFlag" style={styles.text}>
        {t('airports.noPosition.title')}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {advice}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Above the centre of the map, where the last position or the destination is.
  card: { alignSelf: 'center', maxWidth: 320, marginBottom: '25%', gap: 2 },
  text: { textAlign: 'center' },
});
