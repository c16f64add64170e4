import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Recording } from '../../recording/recording';
import { MAXIMUM_FONT_SCALE } from '../../theme/tokens';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { RecordingHeadline } from './RecordingHeadline';
import { PeakGFigure, StopReasonBadge } from './RecordingOutcome';

/** Below this width, at the normal font size, the buttons move to a second line. */
const SINGLE_LINE_MINIMUM_WIDTH = 650;

export type RecordingAction = 'open' | 'share' | 'rename' | 'delete';

export interface RecordingRowProps {
  recording: Recording;
  onAction: (action: RecordingAction, recordingId: string) => void;
}

/** A finished recording and its actions. */
export const RecordingRow = memo(function RecordingRow({ recording, onAction }: RecordingRowProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = width >= SINGLE_LINE_MINIMUM_WIDTH * Math.min(fontScale, MAXIMUM_FONT_SCALE);
  const { id, name } = recording;

  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        iconName="share-outline"
        label={t('recordings.shareAction', { name })}
        onPress={() => onAction('share', id)}
      />
      <IconButton
        iconName="create-outline"
        label={t('recordings.rename.action', { name })}
        onPress={() => onAction('rename', id)}
      />
      <IconButton
        iconName="trash-outline"
        label={t('recordings.delete.action', { name })}
        onPress={() => onAction('delete', id)}
      />
    </View>
  );

  return (
    <Card style={[styles.card, isSingleLine && styles.line]}>
      <Touchable
        onPress={() => onAction('open', id)}
        style={[styles.line, isSingleLine && styles.fill]}
      >
        <View style={[styles.line, styles.fill]}>
          <RecordingHeadline recording={recording} />
        </View>
        {isSingleLine && <StopReasonBadge recording={recording} />}
        <PeakGFigure recording={recording} />
      </Touchable>
      {isSingleLine ? (
        buttons
      ) : (
        <View style={[styles.line, styles.secondLine]}>
          <StopReasonBadge recording={recording} />
          {buttons}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: 10, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  secondLine: { justifyContent: 'space-between' },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', gap: 6 },
});
