export const STANDARD_GRAVITY_M_PER_S2 = 9.80665;
export const STANDARD_PRESSURE_HPA = 1013.25;
export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_NAUTICAL_MILE = 1852;
/** One minute of latitude is one nautical mile. */
export const METERS_PER_DEGREE = 60 * METERS_PER_NAUTICAL_MILE;
export const M_PER_S_PER_KNOT = METERS_PER_NAUTICAL_MILE / 3600;
export const M_PER_S_PER_FPM = METERS_PER_FOOT / 60;
export const HPA_PER_INHG = 33.8639;

export type UnitSetName = 'ft_kt' | 'ft_mph' | 'm_kmh';

/** A display unit. `id` is the key of its symbol in the `common.units` translations. */
export interface DisplayUnit<Id extends string> {
  readonly id: Id;
  /** Size of one display unit in the SI unit of its quantity. */
  readonly siPerUnit: number;
}

export interface UnitSet {
  readonly altitude: DisplayUnit<'ft' | 'm'>;
  readonly speed: DisplayUnit<'kt' | 'mph' | 'kmh'>;
  readonly verticalSpeed: DisplayUnit<'fpm' | 'mps'>;
  readonly distance: DisplayUnit<'nm' | 'km'>;
}

const FEET_AND_KNOTS: UnitSet = {
  altitude: { id: 'ft', siPerUnit: METERS_PER_FOOT },
  speed: { id: 'kt', siPerUnit: M_PER_S_PER_KNOT },
  verticalSpeed: { id: 'fpm', siPerUnit: M_PER_S_PER_FPM },
  distance: { id: 'nm', siPerUnit: METERS_PER_NAUTICAL_MILE },
};

export const UNIT_SETS: Readonly<Record<UnitSetName, UnitSet>> = {
  ft_kt: FEET_AND_KNOTS,
  ft_mph: { ...FEET_AND_KNOTS, speed: { id: 'mph', siPerUnit: 0.44704 } },
  m_kmh: {
    altitude: { id: 'm', siPerUnit: 1 },
    speed: { id: 'kmh', siPerUnit: 1 / 3.6 },
    verticalSpeed: { id: 'mps', siPerUnit: 1 },
    distance: { id: 'km', siPerUnit: 1000 },
  },
};

export function convertFromSi(valueSi: number, unit: DisplayUnit<string>): number {
  'worklet';
  return valueSi / unit.siPerUnit;
}

export function convertToSi(value: number, unit: DisplayUnit<string>): number {
  return value * unit.siPerUnit;
}
