import type { MapServices } from '../mapServices';

export function createExpoMapServices(): MapServices {
  return {};
}
