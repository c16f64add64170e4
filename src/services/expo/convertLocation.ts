import type { LocationObjectCoords } from 'expo-location';
import type { LocationFix } from '../../estimation/samples';
import { RADIANS_PER_DEGREE, wrapDegrees180 } from '../../utils/angles';
import { METERS_PER_DEGREE } from '../../utils/units';
import { getGeoidHeightM } from '../../utils/geoid';

const MAXIMUM_STATIONARY_DISPLACEMENT_M = 5;

/** Returns null for an invalid position. iOS marks every invalid value as negative. */
export function convertIosLocation(coords: LocationObjectCoords): LocationFix | null {
  if (!isPositive(coords.accuracy)) return null;
  return {
    latitudeDeg: coords.latitude,
    longitudeDeg: coords.longitude,
    // Above mean sea level, although the library's types describe it as above the ellipsoid.
    altitudeMslM: isPositive(coords.altitudeAccuracy) ? coords.altitude : null,
    groundSpeedMPerS: discardNegative(coords.speed),
    trackTrueDeg: discardNegative(coords.heading),
    horizontalAccuracyM: coords.accuracy,
  };
}

/**
 * Returns null for an invalid position. Android reports a missing speed or track as 0, so a 0
 * counts only when the displacement from `previousCoords` confirms it.
 */
export function convertAndroidLocation(
  coords: LocationObjectCoords,
  previousCoords: LocationObjectCoords | null,
): LocationFix | null {
  if (!isPositive(coords.accuracy)) return null;
  const { isStationary, isNorthbound } = classifyDisplacement(previousCoords, coords);
  const hasTrack = isPositive(coords.speed) && (isPositive(coords.heading) || isNorthbound);
  return {
    latitudeDeg: coords.latitude,
    longitudeDeg: coords.longitude,
    altitudeMslM: getAndroidAltitudeMslM(coords),
    groundSpeedMPerS: isPositive(coords.speed) || isStationary ? coords.speed : null,
    trackTrueDeg: hasTrack ? coords.heading : null,
    horizontalAccuracyM: coords.accuracy,
  };
}

function getAndroidAltitudeMslM(coords: LocationObjectCoords): number | null {
  const { altitude, altitudeAccuracy, latitude, longitude } = coords;
  // Before Android 8 there is no vertical accuracy, and a missing altitude is exactly 0.
  const hasAltitude = typeof altitudeAccuracy === 'number' ? altitudeAccuracy > 0 : altitude !== 0;
  if (altitude === null || !hasAltitude) return null;
  return altitude - getGeoidHeightM({ latitudeDeg: latitude, longitudeDeg: longitude });
}

function classifyDisplacement(start: LocationObjectCoords | null, end: LocationObjectCoords) {
  if (start === null) return { isStationary: false, isNorthbound: false };
  const northM = (end.latitude - start.latitude) * METERS_PER_DEGREE;
  const eastM =
    wrapDegrees180(end.longitude - start.longitude) *
    METERS_PER_DEGREE *
    Math.cos(end.latitude * RADIANS_PER_DEGREE);
  return {
    isStationary: Math.hypot(northM, eastM) <= MAXIMUM_STATIONARY_DISPLACEMENT_M,
    // Within 14° of north.
    isNorthbound: northM > 4 * Math.abs(eastM),
  };
}

function isPositive(value: number | null): value is number {
  return value !== null && value > 0;
}

function discardNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}
