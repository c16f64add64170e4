import AsyncStorage from '@react-native-async-storage/async-storage';
import { DeviceType, deviceType } from 'expo-device';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Fragment, useEffect, useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { App } from '../App';
import { PALETTES } from '../src/theme/palettes';
import { createFakeServices } from './fakes/createFakeServices';
import { parseLaunchOptions, type LaunchOptions } from './launchOptions';
import { ScenarioMenu } from './ScenarioMenu';
import type { ScenarioName } from './scenarios';

declare global {
  /** The running app's fakes, for the debugger's console and the browser benchmarks. */
  var fakeServices: Omit<ReturnType<typeof createFakeServices>, 'keyValueStorage'>;
}

/** The app on simulated sensors, with a menu that restarts it in another scenario. */
export function DevApp() {
  const [options, setOptions] = useState<LaunchOptions | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    void Linking.getInitialURL().then((url) => setOptions(parseLaunchOptions(url)));
    // The fake display service only records orientation locks.
    if (Platform.OS !== 'web' && deviceType === DeviceType.PHONE) {
      void lockAsync(OrientationLock.LANDSCAPE);
    }
  }, []);

  function selectScenario(scenarioName: ScenarioName) {
    if (Platform.OS === 'web') window.history.replaceState(null, '', `?scenario=${scenarioName}`);
    setOptions({ scenarioName, isMenuVisible: true, errorMessage: null });
    setRestartCount(restartCount + 1);
  }

  return (
    <View style={styles.root}>
      {options && (
        <Fragment key={restartCount}>
          <SimulatedApp scenarioName={options.scenarioName} />
          {options.isMenuVisible && (
            <ScenarioMenu
              selectedName={options.scenarioName}
              errorMessage={options.errorMessage}
              onSelect={selectScenario}
            />
          )}
        </Fragment>
      )}
    </View>
  );
}

interface SimulatedAppProps {
  scenarioName: ScenarioName;
}

function SimulatedApp({ scenarioName }: SimulatedAppProps) {
  const [services] = useState(() => ({
    ...createFakeServices(scenarioName),
    // Settings survive a reload.
    keyValueStorage: AsyncStorage,
  }));
  useEffect(() => {
    globalThis.fakeServices = services;
  }, [services]);
  return <App services={services} />;
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: PALETTES.night.background },
});
