import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../deviceServices';
import { createExpoBatterySource } from './createExpoBatterySource';
import { createExpoDisplayService } from './createExpoDisplayService';
import { createExpoHapticsService } from './createExpoHapticsService';
import { createExpoLocationSource } from './createExpoLocationSource';
import { createExpoSensorSource } from './createExpoSensorSource';
import { createExpoSystemService } from './createExpoSystemService';

export function createExpoDeviceServices(): DeviceServices {
  const system = createExpoSystemService();
  return {
    sensors: createExpoSensorSource(),
    location: createExpoLocationSource(system),
    display: createExpoDisplayService(),
    battery: createExpoBatterySource(),
    haptics: createExpoHapticsService(),
    system,
    keyValueStorage: AsyncStorage,
  };
}
