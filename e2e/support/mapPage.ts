import { loadAirportTable } from '../../src/airports/loadAirportTable';
import { bundledTileSource } from '../../src/map/bundledTileSource';
import { getMapPageHtml } from '../../src/map/getMapPageHtml';
import { MapPageConnection } from '../../src/map/MapPageConnection';
import { PALETTES } from '../../src/theme/palettes';

export const MAP_PAGE_SIZE = { width: 800, height: 600 };

const TICK_INTERVAL_MS = 40;
const IDLE_TICK_COUNT = 10;
const tablePromise = loadAirportTable();

/** Dispatches a message as the native view of each platform does. */
function dispatchMessage({ data, platform }) {
  (platform === 'ios' ? window : document).dispatchEvent(new MessageEvent('message', { data }));
}

async function buildContent({ position, headingTrueDeg = 0, code, trackPoints = [], ...options }) {
  const { colorMode = 'day', isHeadingUp = false, rangeNm = 10, selectedAirport } = options;
  const table = await tablePromise;
  return {
    table,
    trackPoints,
    ownship: position ? { position, headingTrueDeg } : null,
    selectedAirport: selectedAirport ?? (code ? table.find(code, position) : null),
    appearance: {
      colors: PALETTES[colorMode],
      isHeadingUp,
      rangeM: rangeNm * 1852,
      rangeLabel: `${rangeNm} NM`,
      northLabel: 'N',
    },
  };
}

/**
 * Loads the generated page without the app, behind the app's own connection. Returns a function
 * that shows a flight situation and resolves when the messages have stopped.
 */
export async function openMapPage(page, { tileSource = bundledTileSource, platform = 'ios' } = {}) {
  let status = 'loading';
  let idleTickCount = 0;
  let delivery = Promise.resolve();
  const connection = new MapPageConnection({
    tileSource,
    onStatusChange: (newStatus) => (status = newStatus),
    onRestartDue: () => {},
  });
  connection.setWebView({
    postMessage: (data) => (delivery = page.evaluate(dispatchMessage, { data, platform })),
  });
  await page.exposeFunction('postToApp', (text) => {
    idleTickCount = 0;
    connection.handleMessage(text);
  });
  await page.setViewportSize(MAP_PAGE_SIZE);
  await page.evaluate(() => (window.ReactNativeWebView = { postMessage: window.postToApp }));
  await page.setContent(getMapPageHtml());

  return async function showSituation(situation) {
    const content = await buildContent(situation);
    for (
      idleTickCount = 0;
      status !== 'showing' || idleTickCount < IDLE_TICK_COUNT;
      idleTickCount++
    ) {
      if (status === 'failed') throw new Error('The map page did not answer.');
      connection.runTick(content);
      await delivery;
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await page.waitForTimeout(TICK_INTERVAL_MS);
    }
  };
}
