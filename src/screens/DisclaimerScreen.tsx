import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/AppText';
import { AppMark } from '../components/launch/AppMark';
import { LaunchLayout } from '../components/launch/LaunchLayout';
import { SafetyNotices } from '../components/launch/SafetyNotices';
import { PillButton } from '../components/PillButton';
import { useRuntime } from '../hooks/useRuntime';
import { requestPermissions } from '../runtime/requestPermissions';

export function DisclaimerScreen() {
  const { t } = useTranslation();
  const { display } = useRuntime().services;
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  useEffect(() => void display.allowBothLandscapeSides(), [display]);

  return (
    <LaunchLayout>
      <View style={isLandscape ? styles.landscape : styles.portrait}>
        <View style={[styles.introduction, isLandscape && styles.introductionColumn]}>
          <AppMark size={64} />
          <AppText role="heading" variant="display">
            {t('common.appName')}
          </AppText>
          <AppText color="textSecondary">{t('launch.disclaimer.tagline')}</AppText>
          {isLandscape && <AcceptButton />}
        </View>
        <View style={isLandscape && styles.noticeColumn}>
          <SafetyNotices />
        </View>
        {!isLandscape && <AcceptButton />}
      </View>
    </LaunchLayout>
  );
}

function AcceptButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, settingsStore } = useRuntime();
  const [isRequestingPermissions, setIsRequestingPermissions] = useState(false);

  // The prompts come before alignment because a system dialog can pause the sensors.
  const acceptDisclaimer = async () => {
    setIsRequestingPermissions(true);
    settingsStore.setState({ disclaimerAccepted: true });
    await requestPermissions(services);
    navigation.reset({ routes: [{ name: 'Alignment' }] });
  };

  return (
    <View style={styles.action}>
      <PillButton
        label={t('launch.disclaimer.accept')}
        disabled={isRequestingPermissions}
        onPress={acceptDisclaimer}
        style={styles.button}
      />
      <AppText variant="caption" color="textSecondary" style={styles.permissions}>
        {t('launch.disclaimer.permissions')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row', alignItems: 'center', gap: 40, width: '100%', maxWidth: 780 },
  portrait: { gap: 28, width: '100%', maxWidth: 440 },
  introduction: { alignItems: 'flex-start', gap: 8 },
  introductionColumn: { flex: 2 },
  noticeColumn: { flex: 3 },
  action: { alignSelf: 'stretch', gap: 10, marginTop: 14 },
  button: { minHeight: 54 },
  permissions: { textAlign: 'center' },
});
