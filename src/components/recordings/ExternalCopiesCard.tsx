import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFlightState, useShowToast } from '../../hooks/useRuntime';
import type { ExternalCopies } from '../../recording/library/ExternalCopies';
import { AppText } from '../AppText';
import { PillButton } from '../PillButton';
import { NoticeCard } from './NoticeCard';

export interface ExternalCopiesCardProps {
  externalCopies: ExternalCopies;
  /** The card shows in the header for the first offer and for a problem, else in the footer. */
  placement: 'header' | 'footer';
}

/** The state of Android's copies in the Files app, and the way to choose their directory. */
export function ExternalCopiesCard({ externalCopies, placement }: ExternalCopiesCardProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { status } = useStore(externalCopies.stateStore);
  const isOfferDeclined = useStore(externalCopies.copyStore, (index) => index.isOfferDeclined);
  // The system's picker puts the app in the background, which stops the sensors.
  const isInFlight = useFlightState((state) => state.attitude.isInFlight);

  const hasProblem = status === 'revoked' || status === 'failed';
  const isOffer = status === 'off' && !isOfferDeclined && !isInFlight;
  const currentPlacement = isOffer || hasProblem ? 'header' : 'footer';
  if (status === 'loading' || placement !== currentPlacement) return null;

  const needsDirectory = status === 'off' || status === 'revoked';
  const chooseDirectory = () => {
    externalCopies.chooseDirectory().catch(() => {
      showToast({ message: t('recordings.copies.pickerFailed'), isCaution: true });
    });
  };

  return (
    <NoticeCard
      iconName={hasProblem ? 'warning-outline' : 'folder-open-outline'}
      isCaution={hasProblem}
      title={t(`recordings.copies.${status}.title`)}
      message={t(`recordings.copies.${status}.message`)}
    >
      {status === 'failed' && (
        <PillButton label={t('common.retry')} onPress={() => void externalCopies.synchronize()} />
      )}
      {isInFlight ? (
        <AppText variant="caption">{t('recordings.copies.inFlight')}</AppText>
      ) : (
        <PillButton
          emphasis={isOffer || status === 'revoked' ? 'primary' : 'secondary'}
          label={t(needsDirectory ? 'recordings.copies.choose' : 'recordings.copies.change')}
          onPress={chooseDirectory}
        />
      )}
      {isOffer && (
        <PillButton
          emphasis="secondary"
          label={t('recordings.copies.decline')}
          onPress={() => externalCopies.declineOffer()}
        />
      )}
    </NoticeCard>
  );
}
