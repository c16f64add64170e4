import { spyOnAppState } from '../../../test/support/spyOnAppState';
import { createExpoSystemService } from './createExpoSystemService';

function collectForegroundReports(appStates) {
  const setAppState = spyOnAppState();
  const reports = [];
  createExpoSystemService().subscribeToForeground((isForeground) => reports.push(isForeground));
  appStates.forEach(setAppState);
  return reports;
}

test.each([
  ['iOS', ['inactive', 'background', 'inactive', 'active']],
  ['Android', ['background', 'active']],
])('leaving and returning on %s is reported once each', (_, appStates) => {
  expect(collectForegroundReports(appStates)).toEqual([false, true]);
});

test('an inactive period on iOS is not the background', () => {
  expect(collectForegroundReports(['inactive', 'active'])).toEqual([]);
});
