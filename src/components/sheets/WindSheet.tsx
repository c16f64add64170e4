import { useTranslation } from 'react-i18next';
import { buildWindDirectionField, buildWindSpeedField } from './numberFields';
import { NumberSheet } from './NumberSheet';

export interface WindSheetProps {
  initialField?: 'direction' | 'speed';
  onClose: () => void;
}

export function WindSheet({ initialField = 'direction', onClose }: WindSheetProps) {
  const { t } = useTranslation();
  return (
    <NumberSheet
      title={t('settings.wind.title')}
      hint={t('settings.wind.hint')}
      fieldBuilders={[buildWindDirectionField, buildWindSpeedField]}
      initialFieldIndex={initialField === 'direction' ? 0 : 1}
      preset={{
        label: t('settings.wind.calm'),
        changes: { windFromDeg: 0, windSpeed: 0 },
        message: t('settings.wind.calmSet'),
      }}
      onClose={onClose}
    />
  );
}
