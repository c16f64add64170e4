import { z } from 'zod';
import type { AttitudeTrims, Mount } from '../estimation/attitude/types';
import { createPersistedStore, type PersistenceOptions } from './createPersistedStore';

const calibrationSchema = z.object({
  pitchZeroDeg: z.number().min(-100).max(100).catch(0),
  /** The kind of mount in which `pitchZeroDeg` was set. */
  pitchZeroMount: z.enum(['upright', 'flat']).catch('upright'),
  rollOffsetDeg: z.number().min(-30).max(30).catch(0),
  magHeadingOffsetDeg: z.number().min(-30).max(30).catch(0),
  alignedAt: z.iso.datetime().nullable().catch(null),
  alignmentMotionWarn: z.boolean().catch(false),
});

export type Calibration = z.infer<typeof calibrationSchema>;

export function createCalibrationStore(options: PersistenceOptions) {
  return createPersistedStore(
    { storageKey: 'levelwing.calibration', formatVersion: 1, schema: calibrationSchema },
    options,
  );
}

/** Returns the trims that apply to `mount`. */
export function resolveTrims(calibration: Calibration, mount: Mount | null): AttitudeTrims {
  return {
    pitchZeroDeg: mount?.kind === calibration.pitchZeroMount ? calibration.pitchZeroDeg : 0,
    rollOffsetDeg: calibration.rollOffsetDeg,
  };
}
