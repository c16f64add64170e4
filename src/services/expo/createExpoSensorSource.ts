import {
  Accelerometer,
  Barometer,
  Gyroscope,
  Magnetometer,
  Pedometer,
  type DeviceSensor,
} from 'expo-sensors';
import { Platform } from 'react-native';
import { combineSubscriptions, type Unsubscribe } from '../../utils/EventChannel';
import type { SensorListener, SensorSource } from '../deviceServices';
import { warnOnRejection } from './warnOnRejection';

const IOS_INERTIAL_INTERVAL_MS = 10;
/** Android drops samples until the interval is exceeded: 10 yields 56–86 Hz, 4 at least 100 Hz. */
const ANDROID_INERTIAL_INTERVAL_MS = 4;
const MAGNETOMETER_INTERVAL_MS = 50;
/** iOS ignores this and reports about once a second. */
const BAROMETER_INTERVAL_MS = 200;

export function createExpoSensorSource(): SensorSource {
  return { subscribe: subscribeToSensors, requestAccess: requestMotionAccess };
}

function subscribeToSensors(listener: SensorListener): Unsubscribe {
  const isIos = Platform.OS === 'ios';
  const inertialIntervalMs = isIos ? IOS_INERTIAL_INTERVAL_MS : ANDROID_INERTIAL_INTERVAL_MS;
  // At rest iOS reads 1 g downward and Android 1 g upward.
  const sign = isIos ? -1 : 1;

  return combineSubscriptions([
    subscribeToSensor(Gyroscope, inertialIntervalMs, ({ timestamp, x, y, z }) =>
      listener.onGyroSample({ timestampS: timestamp, x, y, z }),
    ),
    subscribeToSensor(Accelerometer, inertialIntervalMs, ({ timestamp, x, y, z }) =>
      listener.onAccelerometerSample({
        timestampS: timestamp,
        x: sign * x,
        y: sign * y,
        z: sign * z,
      }),
    ),
    subscribeToSensor(Magnetometer, MAGNETOMETER_INTERVAL_MS, ({ timestamp, x, y, z }) =>
      listener.onMagnetometerSample({ timestampS: timestamp, x, y, z }),
    ),
    subscribeToSensor(Barometer, BAROMETER_INTERVAL_MS, ({ timestamp, pressure }) =>
      listener.onBarometerSample({ timestampS: timestamp, pressureHpa: pressure }),
    ),
  ]);
}

/** Delivers only increasing timestamps, because iOS emits from a concurrent queue. */
function subscribeToSensor<Measurement extends { timestamp: number }>(
  sensor: DeviceSensor<Measurement>,
  intervalMs: number,
  listener: (measurement: Measurement) => void,
): Unsubscribe {
  let latestTimestampS = -Infinity;
  sensor.setUpdateInterval(intervalMs);
  const subscription = sensor.addListener((measurement) => {
    if (measurement.timestamp > latestTimestampS) {
      latestTimestampS = measurement.timestamp;
      listener(measurement);
    }
  });
  return () => subscription.remove();
}

/**
 * The iOS barometer needs the Motion & Fitness permission, but `Barometer.requestPermissionsAsync`
 * never prompts. The pedometer's request covers the same permission. Android needs none.
 */
async function requestMotionAccess(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await warnOnRejection('Motion permission request', Pedometer.requestPermissionsAsync());
}
