import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import type {
  AccelerometerSample,
  BarometerSample,
  GpsSample,
  GyroSample,
  MagnetometerSample,
} from '../../src/estimation/samples';
import { LogFileError } from './LogFileError';
import { readNumericCsv, type CsvSchema } from './readNumericCsv';
import { readTextFile } from './readTextFile';

const metadataSchema = z.object({
  screenRotationDeg: z.literal([0, 90, 180, 270]),
  pitchZeroDeg: z.number().min(-90).max(90).default(0),
  group: z.string().default('ungrouped'),
  scoreStartS: z.number().default(10),
});

const IMU_SCHEMA: CsvSchema = {
  columnNames: [
    'time_s',
    ...['gyro_x_rad_s', 'gyro_y_rad_s', 'gyro_z_rad_s'],
    ...['accel_x_g', 'accel_y_g', 'accel_z_g'],
  ],
};
const GPS_SCHEMA: CsvSchema = {
  columnNames: [
    ...['time_s', 'latitude_deg', 'longitude_deg', 'horizontal_accuracy_m'],
    ...['altitude_msl_m', 'ground_speed_m_s', 'track_deg'],
  ],
  nullableColumnNames: ['altitude_msl_m', 'ground_speed_m_s', 'track_deg'],
};
const BAROMETER_SCHEMA: CsvSchema = { columnNames: ['time_s', 'pressure_hpa'] };
const MAGNETOMETER_SCHEMA: CsvSchema = {
  columnNames: ['time_s', 'field_x_ut', 'field_y_ut', 'field_z_ut'],
};
const TRUTH_SCHEMA: CsvSchema = { columnNames: ['time_s', 'roll_deg', 'pitch_deg'] };

export interface TruthRow {
  readonly timestampS: number;
  readonly rollDeg: number;
  readonly pitchDeg: number;
}

export interface FlightLog extends z.infer<typeof metadataSchema> {
  readonly name: string;
  readonly imu: readonly { gyro: GyroSample; accelerometer: AccelerometerSample }[];
  readonly gps: readonly GpsSample[];
  readonly barometer: readonly BarometerSample[];
  readonly magnetometer: readonly MagnetometerSample[];
  /** Empty without a truth file. */
  readonly truth: readonly TruthRow[];
}

function readMetadata(filePath: string): z.infer<typeof metadataSchema> {
  const text = readTextFile(filePath);
  try {
    return metadataSchema.parse(JSON.parse(text));
  } catch (error) {
    if (error instanceof z.ZodError) {
      const problems = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
      throw new LogFileError(filePath, null, problems.join('; '));
    }
    const message = error instanceof Error ? error.message : String(error);
    const position = /position (\d+)/.exec(message)?.[1];
    const lineNumber = position ? text.slice(0, Number(position)).split('\n').length : null;
    throw new LogFileError(filePath, lineNumber, `invalid JSON (${message})`);
  }
}

function convertNanToNull(value: number): number | null {
  return Number.isNaN(value) ? null : value;
}

/** Reads a flight directory in the format of test/data/flights/README.md. */
export function readFlightLog(directory: string): FlightLog {
  if (!existsSync(directory)) throw new LogFileError(directory, null, 'no such flight directory');
  const readTable = (fileName: string, schema: CsvSchema) =>
    readNumericCsv(path.join(directory, fileName), schema);
  const readOptionalTable = (fileName: string, schema: CsvSchema) =>
    existsSync(path.join(directory, fileName)) ? readTable(fileName, schema) : [];

  const metadata = readMetadata(path.join(directory, 'flight.json'));
  const imuRows = readTable('imu.csv.gz', IMU_SCHEMA);
  if (imuRows.length === 0) {
    throw new LogFileError(path.join(directory, 'imu.csv.gz'), 2, 'expected at least one sample');
  }
  return {
    ...metadata,
    name: path.basename(path.resolve(directory)),
    imu: imuRows.map(([timestampS, gyroX, gyroY, gyroZ, x, y, z]) => ({
      gyro: { timestampS, x: gyroX, y: gyroY, z: gyroZ },
      accelerometer: { timestampS, x, y, z },
    })),
    gps: readTable('gps.csv.gz', GPS_SCHEMA).map(
      ([timestampS, latitudeDeg, longitudeDeg, horizontalAccuracyM, altitude, speed, track]) => ({
        timestampS,
        latitudeDeg,
        longitudeDeg,
        horizontalAccuracyM,
        altitudeMslM: convertNanToNull(altitude),
        groundSpeedMPerS: convertNanToNull(speed),
        trackTrueDeg: convertNanToNull(track),
      }),
    ),
    barometer: readOptionalTable('baro.csv.gz', BAROMETER_SCHEMA).map(
      ([timestampS, pressureHpa]) => ({ timestampS, pressureHpa }),
    ),
    magnetometer: readOptionalTable('magnetometer.csv.gz', MAGNETOMETER_SCHEMA).map(
      ([timestampS, x, y, z]) => ({ timestampS, x, y, z }),
    ),
    truth: readOptionalTable('truth.csv.gz', TRUTH_SCHEMA).map(
      ([timestampS, rollDeg, pitchDeg]) => ({ timestampS, rollDeg, pitchDeg }),
    ),
  };
}
