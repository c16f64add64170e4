import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { App } from '../App';
import { createFakeServices } from './fakes/createFakeServices';
import { SCENARIOS, type ScenarioName } from './scenarios';

export function DevApp() {
  const [services] = useState(() => {
    const name = new URLSearchParams(globalThis.location?.search).get('scenario') ?? 'default';
    return {
      ...createFakeServices(SCENARIOS[name as ScenarioName]),
      keyValueStorage: AsyncStorage,
    };
  });
  return <App services={services} />;
}
