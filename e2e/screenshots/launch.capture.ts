import { captureState } from '../support/captureState';
import { advanceTime, openApp } from '../support/preview';

captureState('disclaimer', (page, colorMode) => openApp(page, { settings: { colorMode } }));

const ALIGNMENT_SCENARIOS = {
  alignment: 'parked',
  'alignment-flat': 'onTable',
  'alignment-motion': 'startInTurn',
  'alignment-location-denied': 'locationDenied',
  'alignment-no-gyro': 'noGyro',
};

for (const [stateName, scenario] of Object.entries(ALIGNMENT_SCENARIOS)) {
  captureState(stateName, async (page, colorMode) => {
    await openApp(page, { scenario, settings: { colorMode, disclaimerAccepted: true } });
    await advanceTime(page, 5);
  });
}
