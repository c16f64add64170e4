import { useTranslation } from 'react-i18next';
import { MAXIMUM_LEVEL_TILT_DEG } from '../../config/limits';
import { useRollCorrection, type RollCorrectionState } from '../../hooks/useRollCorrection';
import { formatSignedAngle } from '../../utils/formatSignedAngle';
import type { IconName } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../Sheet';
import { SheetPrompt } from './SheetPrompt';

const PHASE_ICONS: Record<RollCorrectionState['phase'], IconName> = {
  confirm: 'phone-landscape-outline',
  measuring: 'hourglass-outline',
  stored: 'checkmark',
  inFlight: 'airplane-outline',
  moved: 'warning-outline',
  notLevel: 'warning-outline',
  noData: 'warning-outline',
};

export interface RollCorrectionSheetProps {
  onClose: () => void;
}

export function RollCorrectionSheet({ onClose }: RollCorrectionSheetProps) {
  const { t } = useTranslation();
  const { state, startMeasurement } = useRollCorrection();
  const { phase } = state;
  const values = {
    angle: phase === 'stored' ? formatSignedAngle(state.rollOffsetDeg, 1) : '',
    limitDeg: MAXIMUM_LEVEL_TILT_DEG,
  };
  const isFinished = phase === 'stored' || phase === 'inFlight';
  const startLabel = phase === 'confirm' ? t('trims.rollCorrection.start') : t('common.retry');
  const nextAction = isFinished
    ? { label: t('trims.rollCorrection.done'), onPress: onClose }
    : { label: startLabel, onPress: startMeasurement };

  return (
    <Sheet title={t('trims.rollCorrection.label')} onClose={onClose}>
      <SheetPrompt
        iconName={PHASE_ICONS[phase]}
        title={t(`trims.rollCorrection.${phase}.title`, values)}
        message={t(`trims.rollCorrection.${phase}.message`, values)}
        primaryAction={phase === 'measuring' ? undefined : nextAction}
        secondaryAction={isFinished ? undefined : { label: t('common.cancel'), onPress: onClose }}
      >
        {phase === 'measuring' && (
          <ProgressBar label={t('trims.rollCorrection.label')} progress={state.progress} />
        )}
      </SheetPrompt>
    </Sheet>
  );
}
