import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import type { AppServices } from './src/services/appServices';
import { createExpoDeviceServices } from './src/services/expo/createExpoDeviceServices';
import { createExpoMapServices } from './src/services/expo/createExpoMapServices';
import { createExpoPlaybackServices } from './src/services/expo/createExpoPlaybackServices';
import { createExpoRecordingServices } from './src/services/expo/createExpoRecordingServices';

const services: AppServices = {
  ...createExpoDeviceServices(),
  ...createExpoMapServices(),
  ...createExpoRecordingServices(),
  ...createExpoPlaybackServices(),
};

registerRootComponent(() => createElement(App, { services }));
