import { SCENARIOS, type ScenarioName } from './scenarios';

export interface LaunchOptions {
  readonly scenarioName: ScenarioName;
  readonly isMenuVisible: boolean;
  readonly errorMessage: string | null;
}

/** Reads `?scenario=NAME` and `&menu=off` from the URL that opened the app. */
export function parseLaunchOptions(url: string | null): LaunchOptions {
  const parameters = url === null ? new URLSearchParams() : new URL(url).searchParams;
  const name = parameters.get('scenario') ?? 'default';
  if (!isScenarioName(name)) {
    const errorMessage = `There is no scenario "${name}". Choose one below.`;
    return { scenarioName: 'default', isMenuVisible: true, errorMessage };
  }
  return {
    scenarioName: name,
    isMenuVisible: parameters.get('menu') !== 'off',
    errorMessage: null,
  };
}

function isScenarioName(name: string): name is ScenarioName {
  return Object.keys(SCENARIOS).includes(name);
}
