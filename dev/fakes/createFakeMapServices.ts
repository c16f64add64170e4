import type { MapServices } from '../../src/services/mapServices';
import type { Scenario } from '../scenarios';

export function createFakeMapServices(_scenario: Scenario): MapServices {
  return {};
}
