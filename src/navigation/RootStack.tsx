import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { ErrorBoundary, RenderErrorMessage } from '../components/ErrorBoundary';
import { ScreenLayout } from '../components/ScreenLayout';
import { useRuntime } from '../hooks/useRuntime';
import { AboutScreen } from '../screens/AboutScreen';
import { AlignmentScreen } from '../screens/AlignmentScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { PanelScreen } from '../screens/PanelScreen';
import { RecordingDetailScreen } from '../screens/RecordingDetailScreen';
import { RecordingsScreen } from '../screens/RecordingsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { usePaletteStyles } from '../theme/PaletteContext';
import type { Palette } from '../theme/palettes';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  const { t } = useTranslation();
  const theme = usePaletteStyles(buildNavigationTheme);
  const { disclaimerAccepted } = useRuntime().settingsStore.getState();

  const renderErrorScreen = (retry: () => void) => (
    <ScreenLayout title={t('common.appName')}>
      <RenderErrorMessage onRetry={retry} />
    </ScreenLayout>
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={disclaimerAccepted ? 'Alignment' : 'Disclaimer'}
        screenOptions={{
          headerShown: false,
          animation: 'fade',
          animationDuration: 150,
          autoHideHomeIndicator: true,
          navigationBarHidden: true,
        }}
      >
        <Stack.Group screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}>
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
          <Stack.Screen name="Alignment" component={AlignmentScreen} />
          <Stack.Screen name="Panel" component={PanelScreen} />
        </Stack.Group>
        <Stack.Group
          screenLayout={({ children }) => (
            <ErrorBoundary renderFallback={renderErrorScreen}>{children}</ErrorBoundary>
          )}
        >
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Recordings" component={RecordingsScreen} />
          <Stack.Screen name="RecordingDetail" component={RecordingDetailScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function buildNavigationTheme(palette: Palette): Theme {
  return {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: palette.background, card: palette.background },
  };
}
