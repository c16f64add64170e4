import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { GroundTrack } from '../../recording/debrief/GroundTrackBuilder';
import type { ReplayController } from '../../recording/debrief/ReplayController';
import { Card } from '../Card';
import { StatusMessage } from '../StatusMessage';
import { MeasuredView } from './MeasuredView';
import { TrackMap } from './TrackMap';

export interface TrackCardProps {
  track: GroundTrack;
  replay: ReplayController;
  style: StyleProp<ViewStyle>;
}

export function TrackCard({ track, replay, style }: TrackCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={[styles.card, style]}>
      {track.segments.length > 0 ? (
        <MeasuredView style={styles.map}>
          {(size) => <TrackMap track={track} replay={replay} size={size} />}
        </MeasuredView>
      ) : (
        <ScrollView contentContainerStyle={styles.message}>
          <StatusMessage
            iconName="navigate-outline"
            title={t('debrief.track.noPositions.title')}
            message={t('debrief.track.noPositions.message')}
          />
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  map: { flex: 1 },
  message: { flexGrow: 1 },
});
