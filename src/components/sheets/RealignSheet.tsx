import { useTranslation } from 'react-i18next';
import { Sheet } from '../Sheet';
import { SheetPrompt } from './SheetPrompt';

export interface RealignSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an alignment hides the instruments in flight. */
export function RealignSheet({ onConfirm, onClose }: RealignSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings.attitude.realign')} onClose={onClose}>
      <SheetPrompt
        iconName="airplane-outline"
        title={t('settings.attitude.confirmTitle')}
        message={t('settings.attitude.confirmMessage')}

        primaryAction={{ label: t('settings.attitude.confirm'), onPress: onConfirm }}
        secondaryAction={{ label: t('common.cancel'), onPress: onClose }}
      />
    </Sheet>
  );
}
