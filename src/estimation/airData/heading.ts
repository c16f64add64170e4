import { wrapDegrees360 } from '../../utils/angles';
import type { GpsState, HeadingState, PipelineSettings } from '../flightState';
import type { CompassReading } from './Compass';

/** Selects the heading source and converts its value to the pilot's reference. */
export function computeHeadingState(
  gps: GpsState,
  compass: CompassReading,
  magneticVariationDeg: number | null,
  settings: PipelineSettings,
): HeadingState {
  const source = compass.status === 'unavailable' ? 'gps' : settings.headingSource;
  const headingDeg =
    source === 'gps'
      ? convertTrack(gps.trackTrueDeg, magneticVariationDeg, settings)
      : convertCompassHeading(compass.headingMagneticDeg, magneticVariationDeg, settings);
  return {
    source,
    reference: settings.headingReference,
    headingDeg: headingDeg === null ? null : wrapDegrees360(headingDeg),
    magneticVariationDeg,
    magnetometerStatus: compass.status,
    isFieldImplausible: source === 'magnetometer' && compass.isFieldImplausible,
  };
}

function convertTrack(
  trackTrueDeg: number | null,
  variationDeg: number | null,
  { headingReference, magneticOffsetDeg }: PipelineSettings,
): number | null {
  if (headingReference === 'true') return trackTrueDeg;
  if (trackTrueDeg === null || variationDeg === null) return null;
  return trackTrueDeg - variationDeg + magneticOffsetDeg;
}

function convertCompassHeading(
  headingMagneticDeg: number | null,
  variationDeg: number | null,
  { headingReference, magneticOffsetDeg }: PipelineSettings,
): number | null {
  if (headingMagneticDeg === null) return null;
  if (headingReference === 'magnetic') return headingMagneticDeg + magneticOffsetDeg;
  return variationDeg === null ? null : headingMagneticDeg + variationDeg + magneticOffsetDeg;
}
