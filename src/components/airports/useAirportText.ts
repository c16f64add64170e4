import { useTranslation } from 'react-i18next';
import type { Airport } from '../../airports/airport';
import { computeGuidance } from '../../airports/guidance';
import { useAirports } from '../../hooks/useAirports';
import { useSettings, useUnitSet } from '../../hooks/useRuntime';
import { formatDirection } from '../../utils/angles';
import { convertFromSi, METERS_PER_FOOT } from '../../utils/units';

/** Longer distances are shown without a decimal. */
const DECIMAL_DISTANCE_LIMIT = 999.95;

export interface AirportText {
  readonly bearing: string;
  readonly distance: string;
  readonly relativeBearingDeg: number | null;
  /** Elevation and longest runway. */
  readonly facts: string;
}

/** Describes `airport` in the pilot's units, and renders again with each fix. */
export function useAirportText(airport: Airport): AirportText {
  const { t } = useTranslation();
  const units = useUnitSet();
  const headingReference = useSettings((settings) => settings.headingRef);
  const ownship = useAirports((state) => state.ownship);
  const guidance = ownship && computeGuidance(ownship, airport, headingReference);

  const formatDistance = (distanceM: number) => {
    const distance = convertFromSi(distanceM, units.distance);
    const digits = distance.toFixed(distance < DECIMAL_DISTANCE_LIMIT ? 1 : 0);
    return `${digits} ${t(`common.units.${units.distance.id}`)}`;
  };
  const formatLength = (lengthFt: number) => {
    const length = convertFromSi(lengthFt * METERS_PER_FOOT, units.altitude);
    return `${Math.round(length)} ${t(`common.units.${units.altitude.id}`)}`;
  };

  const facts: string[] = [
    t('airports.elevation', { elevation: formatLength(airport.elevationFt) }),
  ];
  if (airport.kind === 'seaplaneBase') facts.push(t('airports.seaplaneBase'));
  else if (airport.longestRunwayFt !== null) {
    facts.push(t('airports.runway', { length: formatLength(airport.longestRunwayFt) }));
  }
  return {
    bearing: guidance ? `${formatDirection(guidance.bearingDeg)}°` : t('common.unknownValue'),
    distance: guidance ? formatDistance(guidance.distanceM) : t('common.unknownValue'),
    relativeBearingDeg: guidance && guidance.relativeBearingDeg,
    facts: facts.join(' · '),
  };
}
