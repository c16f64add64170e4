import { getMapPageHtml } from '../../src/map/getMapPageHtml';
import { buildMapPage } from './buildMapPage';

test('the generated page matches its source (else run "npm run generate:map-page")', () => {
  // A comparison of the strings themselves would print half a megabyte.
  expect(getMapPageHtml() === buildMapPage()).toBe(true);
});
