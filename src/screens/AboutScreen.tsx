import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { AppMark } from '../components/launch/AppMark';
import { SafetyNotices } from '../components/launch/SafetyNotices';
import { ScreenLayout } from '../components/ScreenLayout';
import { ColumnLayout } from '../components/settings/ColumnLayout';
import { CreditList } from '../components/settings/CreditList';
import { SettingsSection } from '../components/settings/SettingsSection';
import { useServices } from '../hooks/useRuntime';

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices().system;
  return (
    <ScreenLayout title={t('settings.about.title')}>
      <ColumnLayout
        firstColumn={
          <>
            <View style={styles.identity}>
              <AppMark size={48} />
              <View>
                <AppText variant="title">{t('common.appName')}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {t('settings.about.version', { version: appVersion })}
                </AppText>
              </View>
            </View>
            <SettingsSection title={t('settings.about.safety')}>
              <SafetyNotices />
            </SettingsSection>
          </>
        }
        secondColumn={
          <SettingsSection title={t('settings.about.credits')}>
            <CreditList />
          </SettingsSection>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
