import { useTranslation } from 'react-i18next';
import { useFlightState, useRuntime, useSettings } from '../../hooks/useRuntime';
import { STANDARD_PRESSURE_HPA } from '../../utils/units';
import { PillSelector } from '../PillSelector';
import { buildAltimeterSettingField } from './numberFields';
import { NumberSheet } from './NumberSheet';

const PRESSURE_UNITS = ['hpa', 'inhg'] as const;

export interface AltimeterSettingSheetProps {
  onClose: () => void;
}

export function AltimeterSettingSheet({ onClose }: AltimeterSettingSheetProps) {
  const { t } = useTranslation();
  const { settingsStore } = useRuntime();
  const pressureUnit = useSettings((settings) => settings.pressureUnit);
  const isUsingGps = useFlightState((state) => state.altitude.source === 'gps');
  return (
    <NumberSheet
      title={t('settings.altimeter.setting')}
      hint={t(`settings.altimeter.hint.${isUsingGps ? 'gps' : pressureUnit}`)}
      fieldBuilders={[buildAltimeterSettingField]}
      hasDecimalPoint
      preset={{
        label: t('settings.altimeter.standard'),
        changes: { qnhHpa: STANDARD_PRESSURE_HPA },
        message: t('settings.altimeter.standardSet'),
      }}
      accessory={
        <PillSelector
          label={t('settings.altimeter.unit')}
          options={PRESSURE_UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
          selectedValue={pressureUnit}
          onSelect={(value) => settingsStore.setState({ pressureUnit: value })}
        />
      }
      onClose={onClose}
    />
  );
}
