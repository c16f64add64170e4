import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../components/ScreenLayout';
import { ColumnLayout } from '../components/settings/ColumnLayout';
import {
  AltimeterSection,
  DisplaySection,
  HeadingSection,
  WindSection,
} from '../components/settings/InstrumentSections';
import { RecorderSection } from '../components/settings/RecorderSection';
import { SettingRow } from '../components/settings/SettingRow';
import { SettingNote, SettingsSection } from '../components/settings/SettingsSection';
import { AltimeterSettingSheet } from '../components/sheets/AltimeterSettingSheet';
import { RealignSheet } from '../components/sheets/RealignSheet';
import { WindSheet } from '../components/sheets/WindSheet';
import { useFlightState } from '../hooks/useRuntime';

type SheetName = 'windDirection' | 'windSpeed' | 'altimeterSetting' | 'realign';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isInFlight = useFlightState((state) => state.attitude.isInFlight);
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);

  const closeSheet = () => setOpenSheetName(null);
  const startAlignment = () => navigation.reset({ routes: [{ name: 'Alignment' }] });
  const sheets = {
    windDirection: <WindSheet initialField="direction" onClose={closeSheet} />,
    windSpeed: <WindSheet initialField="speed" onClose={closeSheet} />,
    altimeterSetting: <AltimeterSettingSheet onClose={closeSheet} />,
    realign: <RealignSheet onConfirm={startAlignment} onClose={closeSheet} />,
  };

  return (
    <ScreenLayout title={t('settings.title')} sheet={openSheetName && sheets[openSheetName]}>
      <ColumnLayout
        firstColumn={
          <>
            <WindSection
              onEditDirection={() => setOpenSheetName('windDirection')}
              onEditSpeed={() => setOpenSheetName('windSpeed')}
            />
            <AltimeterSection onEditSetting={() => setOpenSheetName('altimeterSetting')} />
            <HeadingSection />
            <SettingsSection title={t('settings.attitude.title')}>
              <SettingRow
                label={t('settings.attitude.realign')}
                iconName="locate-outline"
                onPress={isInFlight ? () => setOpenSheetName('realign') : startAlignment}
              />
              <SettingNote>{t('settings.attitude.trimsNote')}</SettingNote>
            </SettingsSection>
          </>
        }
        secondColumn={
          <>
            <DisplaySection name="colorMode" />
            <DisplaySection name="units" />
            <RecorderSection />
            <DisplaySection name="rollPointer" />
            <DisplaySection name="clockMode" />
            <SettingsSection title={t('common.appName')}>
              <SettingRow
                label={t('settings.about.title')}
                iconName="information-circle-outline"
                onPress={() => navigation.navigate('About')}
              />
            </SettingsSection>
          </>
        }
      />
    </ScreenLayout>
  );
}
