import { useTranslation } from 'react-i18next';
import { useHeldValue } from '../../hooks/useHeldValue';
import { useFlightState } from '../../hooks/useRuntime';

/** A condition near its threshold would make its flag flicker. The filter holds its own reasons. */
const HOLD_DURATION_MS = 1500;

export interface CautionFlag {
  readonly title: string;
  readonly reason?: string;
}

/** The raised flags, most important first. */
export function useCautionFlags(): CautionFlag[] {
  const { t } = useTranslation();
  const conditions = useFlightState(({ attitude, gps, altitude, heading }) => ({
    hasAttitude: attitude.pitchDeg !== null,
    degradedReason: attitude.status === 'degraded' ? attitude.reason : null,
    isPitchZeroSuspect: attitude.isPitchZeroSuspect,
    isGpsUnavailable: gps.status === 'unavailable',
    hasAltitudeDisagreement: altitude.hasSourceDisagreement,
    isFieldImplausible: heading.isFieldImplausible,
  }));
  const { degradedReason } = conditions;
  const hasAltitudeFlag = useHeldValue(
    conditions.hasAltitudeDisagreement || null,
    HOLD_DURATION_MS,
  );
  const hasCompassFlag = useHeldValue(conditions.isFieldImplausible || null, HOLD_DURATION_MS);

  const buildFlag = (name: 'pitchZero' | 'altitude' | 'compass'): CautionFlag => ({
    title: t(`panel.flags.${name}.title`),
    reason: t(`panel.flags.${name}.reason`),
  });
  const flags: CautionFlag[] = [];
  if (degradedReason !== null) {
    const reason = t(`panel.attitude.reasons.${degradedReason}`);
    flags.push({ title: t('panel.flags.crossCheck'), reason });
  }
  if (conditions.hasAttitude && conditions.isPitchZeroSuspect) flags.push(buildFlag('pitchZero'));
  if (hasAltitudeFlag) flags.push(buildFlag('altitude'));
  if (hasCompassFlag) flags.push(buildFlag('compass'));
  if (conditions.isGpsUnavailable) flags.push({ title: t('panel.flags.noGps') });
  return flags;
}
