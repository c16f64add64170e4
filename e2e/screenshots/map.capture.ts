import { typeOnKeypad, waitForMap } from '../support/airports';
import { captureState } from '../support/captureState';
import { advanceTime, openPanel } from '../support/preview';

const FLIGHT_DURATION_S = 30;

function captureMap(stateName, { scenario, settings, typedCode, sizeName = 'tabletPortrait' }) {
  const reachState = async (page, colorMode) => {
    await openPanel(page, { scenario, settings: { colorMode, ...settings } });
    await advanceTime(page, FLIGHT_DURATION_S);
    if (typedCode) await typeOnKeypad(page, typedCode);
    await waitForMap(page);
  };
  captureState(stateName, reachState, [sizeName]);
}

captureMap('map-coast', { settings: { lastAirportCode: 'KSJC' } });
captureMap('map-heading-up', { settings: { lastAirportCode: 'KSFO', mapMode: 'headingUp' } });
captureMap('map-inland', { scenario: 'inland' });
captureMap('map-antimeridian', { scenario: 'antimeridian', settings: { lastAirportCode: 'NFNM' } });
captureMap('map-grid', { scenario: 'noMapTiles', settings: { lastAirportCode: 'KSJC' } });
captureMap('map-gps-lost', { scenario: 'gpsLost', settings: { lastAirportCode: 'KPAO' } });
captureMap('map-no-position', { scenario: 'locationDenied' });
captureMap('map-not-found', { typedCode: 'ZZZZ' });
captureMap('map-split-screen', { settings: { lastAirportCode: 'KSJC' }, sizeName: 'splitScreen' });
