import { parseLaunchOptions } from './launchOptions';

test('a launch without a URL runs the default scenario with the menu', () => {
  expect(parseLaunchOptions(null)).toMatchObject({ scenarioName: 'default', isMenuVisible: true });
});

test('the URL selects the scenario and hides the menu', () => {
  expect(parseLaunchOptions('http://localhost/?scenario=gpsLost&menu=off')).toMatchObject({
    scenarioName: 'gpsLost',
    isMenuVisible: false,
  });
});

test('an unknown scenario is named in an error message', () => {
  expect(parseLaunchOptions('http://localhost/?scenario=spin').errorMessage).toContain('"spin"');
});
