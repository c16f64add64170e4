import { z } from 'zod';
import { QNH_RANGE_HPA, WIND_SPEED_RANGE_KT } from '../config/limits';
import { STANDARD_PRESSURE_HPA } from '../utils/units';
import {
  createPersistedStore,
  createRangeSchema,
  type PersistenceOptions,
} from './createPersistedStore';

const settingsSchema = z.object({
  colorMode: z.enum(['day', 'night', 'nvc']).catch('day'),
  units: z.enum(['ft_kt', 'ft_mph', 'm_kmh']).catch('ft_kt'),
  headingRef: z.enum(['magnetic', 'true']).catch('magnetic'),
  headingSource: z.enum(['gps', 'magnetometer']).catch('gps'),
  clockMode: z.enum(['local', 'utc']).catch('utc'),
  altSource: z.enum(['gps', 'baro']).catch('gps'),
  qnhHpa: createRangeSchema(QNH_RANGE_HPA).catch(STANDARD_PRESSURE_HPA),
  pressureUnit: z.enum(['hpa', 'inhg']).catch('hpa'),
  windFromDeg: z.int().min(0).max(359).catch(0),
  /** In knots, whatever `units` is. */
  windSpeed: createRangeSchema(WIND_SPEED_RANGE_KT).catch(0),
  rollPointer: z.enum(['sky', 'ground']).catch('sky'),
  audioEnabled: z.boolean().catch(true),
  mapMode: z.enum(['northUp', 'headingUp']).catch('northUp'),
  lastAirportCode: z.string().nullable().catch(null),
  disclaimerAccepted: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createSettingsStore(options: PersistenceOptions) {
  return createPersistedStore(
    { storageKey: 'levelwing.settings', formatVersion: 1, schema: settingsSchema },
    options,
  );
}
