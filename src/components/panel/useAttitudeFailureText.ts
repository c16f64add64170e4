import { useTranslation } from 'react-i18next';
import { useFlightState } from '../../hooks/useRuntime';
import type { AttitudeFailureText } from '../instruments/AttitudeFailure';

/**
 * The words to show if the horizon is removed. While the filter has an attitude they name the
 * watchdog's cause, because a blocked JavaScript thread could not render them when needed.
 */
export function useAttitudeFailureText(): Required<AttitudeFailureText> {
  const { t } = useTranslation();
  const cause = useFlightState(({ attitude: { status, reason } }) => {
    if (status === 'aligning') return status;
    return status === 'failed' && reason !== null ? reason : 'displayStalled';
  });
  return {
    title: t(cause === 'aligning' ? 'panel.attitude.aligning' : 'panel.attitude.failed'),
    cause: t(`panel.attitude.reasons.${cause}`),
  };
}
