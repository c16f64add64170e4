import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { AppMark } from '../components/launch/AppMark';
import { LaunchLayout } from '../components/launch/LaunchLayout';
import { NoseArrowButton } from '../components/launch/NoseArrowButton';
import { SensorStatusChips } from '../components/launch/SensorStatusChips';
import { PillButton } from '../components/PillButton';
import { ProgressBar } from '../components/ProgressBar';
import { ALIGNMENT_DURATION_S } from '../estimation/attitude/Alignment';
import { useAlignment } from '../hooks/useAlignment';
import { useFlightState, useServices } from '../hooks/useRuntime';
import { TOUCH_TARGET_SIZE } from '../theme/tokens';

const MARK_SIZE = 76;

export function AlignmentScreen() {
  const { t } = useTranslation();
  const { display } = useServices();
  const restartAlignment = useAlignment();
  const noseAngleDeg = useFlightState(({ attitude }) => attitude.mount?.noseScreenAngleDeg ?? null);
  const hasMotionWarning = useFlightState(({ attitude }) => attitude.alignment.hasMotionWarning);

  useEffect(() => display.keepAwake('alignment'), [display]);

  return (
    <LaunchLayout>
      <View style={styles.column}>
        {noseAngleDeg === null ? (
          <AppMark size={MARK_SIZE} />
        ) : (
          <NoseArrowButton noseScreenAngleDeg={noseAngleDeg} size={MARK_SIZE} />
        )}
        <View style={styles.titles}>
          <AppText role="heading" variant="title" style={styles.centeredText}>
            {t('launch.alignment.title')}
          </AppText>
          <AppText color="textSecondary" style={styles.centeredText}>
            {t(`launch.alignment.${noseAngleDeg === null ? 'instruction' : 'noseInstruction'}`)}
          </AppText>
        </View>
        <AlignmentProgress />
        <SensorStatusChips />
        <View style={styles.warningRow}>
          {hasMotionWarning && <MotionWarning onRestart={restartAlignment} />}
        </View>
      </View>
    </LaunchLayout>
  );
}

function AlignmentProgress() {
  const { t } = useTranslation();
  const percentage = useFlightState(({ attitude }) =>
    Math.floor(attitude.alignment.progress * 100),
  );
  const remainingS = Math.ceil(((100 - percentage) * ALIGNMENT_DURATION_S) / 100);
  return (
    <View style={styles.progress}>
      <ProgressBar label={t('launch.alignment.progress')} progress={percentage / 100} />
      <AppText variant="number">{t('launch.alignment.remaining', { seconds: remainingS })}</AppText>
    </View>
  );
}

interface MotionWarningProps {
  onRestart: () => void;
}

function MotionWarning({ onRestart }: MotionWarningProps) {
  const { t } = useTranslation();
  return (
    <>
      <View role="alert" style={styles.warning}>
        <Icon name="warning-outline" size={18} color="cautionFlag" />
        <AppText variant="button" color="cautionFlag" style={styles.warningText}>
          {t('launch.alignment.motionWarning')}
        </AppText>
      </View>
      <PillButton label={t('launch.alignment.restart')} emphasis="secondary" onPress={onRestart} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: 12, width: '100%', maxWidth: 640, paddingTop: 12 },
  titles: { gap: 4 },
  centeredText: { textAlign: 'center' },
  progress: { alignItems: 'center', gap: 6, width: '100%', maxWidth: 420, marginTop: 4 },
  // The row keeps its height while empty, so the warning does not move the nose arrow.
  warningRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET_SIZE,
  },
  warning: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8 },
  warningText: { flexShrink: 1 },
});
