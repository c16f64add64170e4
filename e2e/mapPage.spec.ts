import { expect, test } from '@playwright/test';
import { bundledTileSource } from '../src/map/bundledTileSource';
import { MAP_PAGE_SIZE, openMapPage } from './support/mapPage';

const RING_RADIUS_PX = 180;
const OWNSHIP_POINTS = { northUp: [400, 330], headingUp: [400, 402] };
/** Grey levels of the Day colours. */
const [WATER, LAND, TRACK, MARK] = [0x11, 0x30, 0xab, 0xff];

const toPosition = (latitudeDeg, longitudeDeg) => ({ latitudeDeg, longitudeDeg });
const toAirport = (lat, lon, ident = 'TEST') => ({ ident, kind: 'small', lat, lon });
const OFF_HALF_MOON_BAY = toPosition(37.3, -122.5);
/** 6 NM due east of `OFF_HALF_MOON_BAY`. */
const AIRPORT_TO_THE_EAST = toAirport(37.3, -122.3744);

/** Returns the screen point in a direction from the aircraft, clockwise from the top. */
function getPoint(directionDeg, distancePx, mode = 'northUp') {
  const [x, y] = OWNSHIP_POINTS[mode];
  const directionRad = (directionDeg * Math.PI) / 180;
  return [x + distancePx * Math.sin(directionRad), y - distancePx * Math.cos(directionRad)];
}

/** Returns a function that gives the grey levels of a screenshot around a point. */
async function capturePixels(page) {
  const pngBytes = [...(await page.screenshot())];
  const greyText = await page.evaluate(async (bytes) => {
    const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    return data.filter((_, index) => index % 4 === 1).join();
  }, pngBytes);
  const greys = greyText.split(',').map(Number);
  return ([x, y], radiusPx = 0) => {
    const offsets = Array.from({ length: 2 * radiusPx + 1 }, (_, index) => index - radiusPx);
    return offsets.flatMap((dy) =>
      offsets.map((dx) => greys[(Math.round(y) + dy) * MAP_PAGE_SIZE.width + Math.round(x) + dx]),
    );
  };
}

async function drawSituation(page, situation, options) {
  const showSituation = await openMapPage(page, options);
  await showSituation({ position: OFF_HALF_MOON_BAY, ...situation });
  return capturePixels(page);
}

for (const platform of ['ios', 'android']) {
  test(`draws sea, land and the aircraft from ${platform} messages`, async ({ page }) => {
    const readPixels = await drawSituation(page, {}, { platform });
    expect(new Set(readPixels(getPoint(270, 300), 50))).toEqual(new Set([WATER]));
    expect(readPixels(getPoint(100, 140))).toEqual([LAND]);
    expect(readPixels(getPoint(0, 0))).toEqual([MARK]);
  });
}

test('makes no request and reports no error while it draws', async ({ page }) => {
  const events = [];
  page.on('request', (request) => events.push(request.url().slice(0, 40)));
  page.on('console', (message) => events.push(message.text()));
  page.on('pageerror', (error) => events.push(error.message));
  await drawSituation(page, { code: 'KSFO' });
  expect(events.filter((event) => !event.startsWith('data:font/'))).toEqual([]);
});

test('its security policy refuses a request to the test server', async ({ page, baseURL }) => {
  await openMapPage(page);
  const violatedDirective = await page.evaluate(
    (url) =>
      new Promise((resolve) => {
        addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        fetch(url).catch(() => {});
      }),
    baseURL,
  );
  expect(violatedDirective).toBe('connect-src');
});

test('draws a name that contains markup as text', async ({ page }) => {
  await drawSituation(page, { selectedAirport: toAirport(37.3, -122.4, '</script><b>X</b>') });
  await expect(page.locator('b')).toHaveCount(0);
});

test('puts the range ring at the stated distance', async ({ page }) => {
  const tenMilesWest = toAirport(37.3, -122.7094);
  const readPixels = await drawSituation(page, { selectedAirport: tenMilesWest });
  expect(readPixels(getPoint(270, RING_RADIUS_PX))).toEqual([MARK]);
  expect(Math.max(...readPixels(getPoint(225, RING_RADIUS_PX), 2))).toBeGreaterThan(100);
});

test('removes the bearing line with the destination', async ({ page }) => {
  const showSituation = await openMapPage(page);
  await showSituation({ position: OFF_HALF_MOON_BAY, selectedAirport: AIRPORT_TO_THE_EAST });
  expect((await capturePixels(page))(getPoint(90, 50))).toEqual([MARK]);
  await showSituation({ position: OFF_HALF_MOON_BAY });
  expect((await capturePixels(page))(getPoint(90, 50))).toEqual([WATER]);
});

test('starts a long bearing line along the great circle', async ({ page }) => {
  // London is on 033° from here; a straight line on this projection would leave on 081°.
  const readPixels = await drawSituation(page, { code: 'EGLL' });
  expect(readPixels(getPoint(33, 250), 2)).toContain(MARK);
});

test('Heading-up turns the map and keeps the labels upright', async ({ page }) => {
  const situation = {
    isHeadingUp: true,
    headingTrueDeg: 180,
    selectedAirport: AIRPORT_TO_THE_EAST,
  };
  const readPixels = await drawSituation(page, situation);
  const [airportX, airportY] = getPoint(270, 0.6 * RING_RADIUS_PX, 'headingUp');
  expect(readPixels([airportX, airportY])).toEqual([MARK]);
  // The label's filled box is to the right of the symbol on the screen.
  expect(readPixels([airportX + 40, airportY - 9])).toEqual([MARK]);
});

test('draws the track and the bearing line across the antimeridian', async ({ page }) => {
  const readPixels = await drawSituation(page, {
    position: toPosition(0, 179.99),
    trackPoints: [toPosition(-0.1, -179.91)],
    selectedAirport: toAirport(0.1, -179.91),
  });
  expect(readPixels(getPoint(45, 100), 1)).toContain(MARK);
  expect(readPixels(getPoint(135, 100), 1)).toContain(TRACK);
});

const FAULTY_TILE_SOURCES = {
  missing: async () => null,
  refused: () => Promise.reject(new Error('Refused.')),
  slow: () => new Promise(() => {}),
  corrupt: async (z, x, y) => (await bundledTileSource.get(z, x, y)).slice(0, 200),
};

for (const [fault, get] of Object.entries(FAULTY_TILE_SOURCES)) {
  test(`${fault} tiles give the grid, with the aircraft and the bearing line`, async ({ page }) => {
    const situation = { selectedAirport: AIRPORT_TO_THE_EAST };
    const readPixels = await drawSituation(page, situation, { tileSource: { get } });
    expect(Math.max(...readPixels(getPoint(270, 300), 90))).toBeGreaterThan(WATER + 15);
    expect(readPixels(getPoint(0, 0))).toEqual([MARK]);
    expect(readPixels(getPoint(90, 50))).toEqual([MARK]);
  });
}
