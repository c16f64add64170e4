import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/ToastHost';
import { RuntimeContext, useRuntime, useSettings } from './src/hooks/useRuntime';
import { RootStack } from './src/navigation/RootStack';
import { createAppRuntime } from './src/runtime/appRuntime';
import type { AppServices } from './src/services/appServices';
import { FONT_ASSETS } from './src/theme/fontAssets';
import { PaletteContext } from './src/theme/PaletteContext';
import { PALETTES } from './src/theme/palettes';

export interface AppProps {
  /** Read once, when the app mounts. */
  services: AppServices;
}

export function App({ services }: AppProps) {
  const [runtime] = useState(() => createAppRuntime(services));
  const [isStoredStateLoaded, setIsStoredStateLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    void runtime.loadStoredState().then(() => setIsStoredStateLoaded(true));
  }, [runtime]);

  // The instruments are readable in the system font, so a font error does not block the launch.
  const isReady = isStoredStateLoaded && (areFontsLoaded || fontError !== null);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar hidden style="light" />
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>{isReady && <RunningApp />}</RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RunningApp() {
  const runtime = useRuntime();
  const { display } = runtime.services;
  const colorMode = useSettings((settings) => settings.colorMode);

  useEffect(() => runtime.start(), [runtime]);
  useEffect(() => {
    if (colorMode === 'nvc') return display.reduceBrightness();
  }, [colorMode, display]);

  return (
    <PaletteContext value={PALETTES[colorMode]}>
      <RootStack />
      <ToastHost />
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  // Shown before the stored colour mode is known, so it is the darkest background.
  root: { flex: 1, backgroundColor: PALETTES.night.background },
});
