import { useTranslation } from 'react-i18next';
import { useLocationAccess } from '../../hooks/useLocationAccess';

/** Returns how to grant location access, or the text of `waitingKey` if only a fix is lacking. */
export function useNoPositionAdvice(waitingKey: 'nearestMessage' | 'mapMessage'): string {
  const { t } = useTranslation();
  const access = useLocationAccess();
  const lacksAccess = access !== null && access !== 'granted';
  return t(`airports.noPosition.${lacksAccess ? 'accessMessage' : waitingKey}`);
}
