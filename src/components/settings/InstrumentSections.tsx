import { useTranslation } from 'react-i18next';
import { useFlightState, useSettings } from '../../hooks/useRuntime';
import {
  buildAltimeterSettingField,
  buildWindDirectionField,
  buildWindSpeedField,
} from '../sheets/numberFields';
import { SettingRow } from './SettingRow';
import { SettingSelector } from './SettingSelector';
import { SettingNote, SettingsSection } from './SettingsSection';

export interface WindSectionProps {
  onEditDirection: () => void;
  onEditSpeed: () => void;
}

export function WindSection({ onEditDirection, onEditSpeed }: WindSectionProps) {
  const { t } = useTranslation();
  const settings = useSettings((allSettings) => allSettings);
  const direction = buildWindDirectionField(settings, t);
  const speed = buildWindSpeedField(settings, t);
  return (
    <SettingsSection title={t('settings.wind.title')}>
      <SettingRow
        label={direction.label}
        value={`${direction.valueText}${direction.unitText}`}
        onPress={onEditDirection}
      />
      <SettingRow
        label={speed.label}
        value={`${speed.valueText} ${speed.unitText}`}
        onPress={onEditSpeed}
      />
      <SettingNote>{t('settings.wind.airspeedNote')}</SettingNote>
    </SettingsSection>
  );
}

export interface AltimeterSectionProps {
  onEditSetting: () => void;
}

export function AltimeterSection({ onEditSetting }: AltimeterSectionProps) {
  const { t } = useTranslation();
  const settings = useSettings((allSettings) => allSettings);
  const { valueText, unitText } = buildAltimeterSettingField(settings, t);
  const hasBarometer = useFlightState((state) => state.altitude.barometerStatus !== 'unavailable');
  return (
    <SettingsSection title={t('settings.altimeter.title')}>
      <SettingSelector
        name="altSource"
        label={t('settings.altimeter.source')}
        optionLabels={t('settings.altimeter.options', { returnObjects: true })}
        forcedValue={hasBarometer ? undefined : 'gps'}
      />
      {!hasBarometer && <SettingNote>{t('settings.altimeter.noBarometer')}</SettingNote>}
      <SettingRow
        label={t('settings.altimeter.setting')}
        value={`${valueText} ${unitText}`}
        onPress={onEditSetting}
      />
    </SettingsSection>
  );
}

export function HeadingSection() {
  const { t } = useTranslation();
  const hasMagnetometer = useFlightState(
    (state) => state.heading.magnetometerStatus !== 'unavailable',
  );
  return (
    <SettingsSection title={t('settings.heading.title')}>
      <SettingSelector
        name="headingRef"
        label={t('settings.heading.reference')}
        optionLabels={t('settings.heading.referenceOptions', { returnObjects: true })}
      />
      <SettingSelector
        name="headingSource"
        label={t('settings.heading.source')}
        optionLabels={t('settings.heading.sourceOptions', { returnObjects: true })}
        forcedValue={hasMagnetometer ? undefined : 'gps'}
      />
      {!hasMagnetometer && <SettingNote>{t('settings.heading.noMagnetometer')}</SettingNote>}
    </SettingsSection>
  );
}

export interface DisplaySectionProps {
  name: 'colorMode' | 'units' | 'rollPointer' | 'clockMode';
}

export function DisplaySection({ name }: DisplaySectionProps) {
  const { t } = useTranslation();
  const title = t(`settings.${name}.title`);
  const optionLabels = t(`settings.${name}.options`, { returnObjects: true });
  return (
    <SettingsSection title={title}>
      <SettingSelector name={name} label={title} optionLabels={optionLabels} />
    </SettingsSection>
  );
}
