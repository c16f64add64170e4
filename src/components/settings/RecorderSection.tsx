import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMicrophonePermission } from '../../hooks/useMicrophonePermission';
import { useFlightState, useRuntime, useServices, useSettings } from '../../hooks/useRuntime';
import { PillButton } from '../PillButton';
import { PillSelector } from '../PillSelector';
import { SettingRow } from './SettingRow';
import { SettingNote, SettingsSection } from './SettingsSection';

const AUDIO_OPTIONS = ['on', 'off'] as const;

export function RecorderSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settingsStore } = useRuntime();
  const isAudioEnabled = useSettings((settings) => settings.audioEnabled);
  const { permission, requestPermission } = useMicrophonePermission();
  const isMicrophoneMissing = permission !== null && permission !== 'granted';

  return (
    <SettingsSection title={t('settings.recorder.title')}>
      <SettingRow
        label={t('settings.recorder.recordings')}
        iconName="albums-outline"
        onPress={() => navigation.navigate('Recordings')}
      />
      <PillSelector
        label={t('settings.recorder.audio')}
        options={AUDIO_OPTIONS.map((value) => ({
          value,
          label: t(`settings.recorder.audioOptions.${value}`),
        }))}
        selectedValue={isAudioEnabled ? 'on' : 'off'}
        onSelect={(value) => {
          settingsStore.setState({ audioEnabled: value === 'on' });
          if (value === 'on') requestPermission();
        }}
      />
      {isAudioEnabled && isMicrophoneMissing && (
        <MicrophoneNotice isDenied={permission === 'denied'} onRequest={requestPermission} />
      )}
    </SettingsSection>
  );
}

interface MicrophoneNoticeProps {
  isDenied: boolean;
  onRequest: () => void;
}

function MicrophoneNotice({ isDenied, onRequest }: MicrophoneNoticeProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const isInFlight = useFlightState((state) => state.attitude.isInFlight);
  if (isInFlight) return <SettingNote>{t('settings.recorder.microphoneInFlight')}</SettingNote>;
  return (
    <>
      <SettingNote>{t('settings.recorder.microphoneMissing')}</SettingNote>
      <PillButton
        label={t(`settings.recorder.${isDenied ? 'openDeviceSettings' : 'allowMicrophone'}`)}
        emphasis="secondary"
        onPress={isDenied ? () => system.openAppSettings() : onRequest}
      />
    </>
  );
}
