import { useTranslation } from 'react-i18next';
import { MAXIMUM_LEVEL_TILT_DEG } from '../../config/limits';
import { useRollCorrection, type RollCorrectionState } from '../../hooks/useRollCorrection';
import { formatSignedAngle } from '../../utils/formatSignedAngle';
import type { IconName } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../Sheet';
import { StatusMessage } from '../StatusMessage';
import { PromptButtons } from './PromptButtons';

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
  const startLabel = phase === 'confirm' ? t('trims.rollCorrection.start') : t('common.retry');

  return (
    <Sheet title={t('trims.rollCorrection.label')} onClose={onClose}>
      <StatusMessage
        iconName={PHASE_ICONS[phase]}
        title={t(`trims.rollCorrection.${phase}.title`, values)}
        message={t(`trims.rollCorrection.${phase}.message`, values)}
      >
        {phase === 'measuring' && (
          <ProgressBar label={t('trims.rollCorrection.label')} progress={state.progress} />
        )}
      </StatusMessage>
      {phase === 'stored' || phase === 'inFlight' ? (
        <PromptButtons
          primaryAction={{ label: t('trims.rollCorrection.done'), onPress: onClose }}
        />
      ) : (
        <PromptButtons
          primaryAction={
            phase === 'measuring' ? undefined : { label: startLabel, onPress: startMeasurement }
          }
          secondaryAction={{ label: t('common.cancel'), onPress: onClose }}
        />
      )}
    </Sheet>
  );
}
