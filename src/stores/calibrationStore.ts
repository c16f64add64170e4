import { z } from 'zod';
import {
  MAGNETIC_OFFSET_RANGE_DEG,
  MAXIMUM_LEVEL_TILT_DEG,
  MAXIMUM_TAPPED_PITCH_ZERO_DEG,
  PITCH_SLIDER_RANGE_DEG,
} from '../config/limits';
import type { AttitudeTrims, Mount, MountKind } from '../estimation/attitude/types';
import { computeRollOffsetDeg } from '../estimation/rollCorrection';
import {
  createPersistedStore,
  createRangeSchema,
  type PersistenceOptions,
} from './createPersistedStore';

const MAXIMUM_PITCH_ZERO_DEG = MAXIMUM_TAPPED_PITCH_ZERO_DEG + PITCH_SLIDER_RANGE_DEG.maximum;
const tiltSchema = z.number().min(-MAXIMUM_LEVEL_TILT_DEG).max(MAXIMUM_LEVEL_TILT_DEG);

const calibrationSchema = z.object({
  /** The whole angle: the last tapped value plus `pitchSliderDeg`. */
  pitchZeroDeg: z.number().min(-MAXIMUM_PITCH_ZERO_DEG).max(MAXIMUM_PITCH_ZERO_DEG).catch(0),
  pitchSliderDeg: createRangeSchema(PITCH_SLIDER_RANGE_DEG).catch(0),
  /** The kind of mount in which `pitchZeroDeg` was set. */
  pitchZeroMount: z.enum(['upright', 'flat']).catch('upright'),
  /** The result of the roll correction, for the mount in which it was measured. */
  rollOffsetDeg: z.number().min(-30).max(30).catch(0),
  /** The same measurement by device axis. Without it, `rollOffsetDeg` applies to every mount. */
  levelTilt: z.object({ xDeg: tiltSchema, yDeg: tiltSchema }).nullable().catch(null),
  magHeadingOffsetDeg: createRangeSchema(MAGNETIC_OFFSET_RANGE_DEG).catch(0),
  alignedAt: z.iso.datetime().nullable().catch(null),
  alignmentMotionWarn: z.boolean().catch(false),
});

export type Calibration = z.infer<typeof calibrationSchema>;
export type PitchZero = Pick<Calibration, 'pitchZeroDeg' | 'pitchSliderDeg' | 'pitchZeroMount'>;

/** Every trim at its default. */
export const NEUTRAL_TRIMS = calibrationSchema
  .omit({ alignedAt: true, alignmentMotionWarn: true })
  .parse({});

export function createCalibrationStore(options: PersistenceOptions) {
  return createPersistedStore(
    { storageKey: 'levelwing.calibration', formatVersion: 1, schema: calibrationSchema },
    options,
  );
}

/** Returns the trims that apply to `mount`. */
export function resolveTrims(calibration: Calibration, mount: Mount | null): AttitudeTrims {
  if (mount === null) return { pitchZeroDeg: 0, rollOffsetDeg: 0 };
  const { pitchZeroDeg } = resolvePitchZero(calibration, mount.kind);
  const { levelTilt, rollOffsetDeg } = calibration;
  return {
    pitchZeroDeg,
    rollOffsetDeg: levelTilt ? computeRollOffsetDeg(levelTilt, mount, pitchZeroDeg) : rollOffsetDeg,
  };
}

/** Returns the stored pitch zero if it was set in `mountKind`, else a neutral one. */
export function resolvePitchZero(calibration: Calibration, mountKind: MountKind): PitchZero {
  const { pitchZeroDeg, pitchSliderDeg, pitchZeroMount } = calibration;
  return pitchZeroMount === mountKind
    ? { pitchZeroDeg, pitchSliderDeg, pitchZeroMount }
    : { pitchZeroDeg: 0, pitchSliderDeg: 0, pitchZeroMount: mountKind };
}

/** Returns `pitchZero` with the slider at `pitchSliderDeg` and the tapped value unchanged. */
export function applyPitchSlider(pitchZero: PitchZero, pitchSliderDeg: number): PitchZero {
  const tappedDeg = pitchZero.pitchZeroDeg - pitchZero.pitchSliderDeg;
  return { ...pitchZero, pitchZeroDeg: tappedDeg + pitchSliderDeg, pitchSliderDeg };
}
