import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAGNETIC_OFFSET_RANGE_DEG, PITCH_SLIDER_RANGE_DEG } from '../../config/limits';
import { useCalibration, useFlightState, useRuntime } from '../../hooks/useRuntime';
import { useUndoableChange } from '../../hooks/useUndoableChange';
import {
  applyPitchSlider,
  NEUTRAL_TRIMS,
  resolvePitchZero,
  resolveTrims,
} from '../../stores/calibrationStore';
import { formatSignedAngle } from '../../utils/formatSignedAngle';
import { PillButton } from '../PillButton';
import { SettingRow } from '../settings/SettingRow';
import { Sheet } from '../Sheet';
import { RollCorrectionSheet } from './RollCorrectionSheet';
import { TrimSlider } from './TrimSlider';

export interface QuickTrimsSheetProps {
  onClose: () => void;
}

export function QuickTrimsSheet({ onClose }: QuickTrimsSheetProps) {
  const { t } = useTranslation();
  const { calibrationStore } = useRuntime();
  const applyUndoableChange = useUndoableChange(calibrationStore);
  const [isCorrectingRoll, setIsCorrectingRoll] = useState(false);
  const calibration = useCalibration((allValues) => allValues);
  const mount = useFlightState((state) => state.attitude.mount);

  if (isCorrectingRoll) return <RollCorrectionSheet onClose={() => setIsCorrectingRoll(false)} />;

  const pitchZero = resolvePitchZero(calibration, mount?.kind ?? calibration.pitchZeroMount);
  const hasTappedPitch = pitchZero.pitchZeroDeg !== pitchZero.pitchSliderDeg;
  const totalPitchText = formatSignedAngle(pitchZero.pitchZeroDeg, 1);

  return (
    <Sheet title={t('trims.title')} onClose={onClose}>
      <TrimSlider
        label={t('trims.pitchZero.label')}
        detail={hasTappedPitch ? t('trims.pitchZero.total', { angle: totalPitchText }) : undefined}
        valueDeg={pitchZero.pitchSliderDeg}
        rangeDeg={PITCH_SLIDER_RANGE_DEG}
        stepDeg={0.5}
        onChange={(valueDeg) =>
          calibrationStore.setStateDebounced(applyPitchSlider(pitchZero, valueDeg))
        }
      />
      <TrimSlider
        label={t('trims.magneticOffset')}
        valueDeg={calibration.magHeadingOffsetDeg}
        rangeDeg={MAGNETIC_OFFSET_RANGE_DEG}
        stepDeg={1}
        onChange={(valueDeg) =>
          calibrationStore.setStateDebounced({ magHeadingOffsetDeg: valueDeg })
        }
      />
      <SettingRow
        label={t('trims.rollCorrection.label')}
        value={formatSignedAngle(resolveTrims(calibration, mount).rollOffsetDeg, 1)}
        onPress={() => setIsCorrectingRoll(true)}
      />
      <PillButton
        label={t('trims.reset.label')}
        iconName="refresh"
        emphasis="secondary"
        onPress={() => applyUndoableChange(NEUTRAL_TRIMS, t('trims.reset.done'))}
      />
    </Sheet>
  );
}
