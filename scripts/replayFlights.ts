/** Replays flight logs through the app's pipeline. See test/data/flights/README.md. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { readFlightLog } from './replay/flightLog';
import { LogFileError } from './replay/LogFileError';
import { replayFlight } from './replay/replayFlight';
import {
  formatEstimatesCsv,
  formatGroupLine,
  formatScoreLine,
  SCORE_HEADER,
} from './replay/report';
import { compareWithTruth, scoreComparisons } from './replay/scoreFlight';

const USAGE = 'Usage: npm run replay:flights -- [--output-directory DIR] FLIGHT_DIRECTORY...';

/** npm runs scripts in the project root, and keeps the caller's directory in `INIT_CWD`. */
function resolveArgumentPath(argument: string): string {
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', argument);
  return path.isAbsolute(argument) ? absolutePath : path.relative('.', absolutePath) || '.';
}

function parseArguments(): { flightDirectories: string[]; outputDirectory: string | null } {
  const { values, positionals } = parseArgs({
    options: { 'output-directory': { type: 'string' } },
    allowPositionals: true,
  });
  // A shell pattern such as `flights/*` also matches the README beside the flights.
  const flightDirectories = positionals
    .filter((argument) => path.basename(argument) !== 'README.md')
    .map(resolveArgumentPath);
  if (flightDirectories.length === 0) throw new Error(`No flight directory given.\n${USAGE}`);
  if (values['output-directory'] === undefined) return { flightDirectories, outputDirectory: null };

  const names = flightDirectories.map((directory) => path.basename(path.resolve(directory)));
  const duplicateName = names.find((name, index) => names.indexOf(name) !== index);
  if (duplicateName) throw new Error(`Two flights would both write ${duplicateName}.csv.`);
  return { flightDirectories, outputDirectory: resolveArgumentPath(values['output-directory']) };
}

function replayDirectory(
  directory: string,
  outputDirectory: string | null,
): { group: string; rmsErrorDeg: number | null } {
  const log = readFlightLog(directory);
  const estimates = replayFlight(log);
  if (outputDirectory !== null) {
    mkdirSync(outputDirectory, { recursive: true });
    writeFileSync(path.join(outputDirectory, `${log.name}.csv`), formatEstimatesCsv(estimates));
  }
  const score =
    log.truth.length > 0
      ? scoreComparisons(compareWithTruth(estimates, log.truth), log.scoreStartS)
      : null;
  console.log(formatScoreLine(log.name, log.group, score));
  return { group: log.group, rmsErrorDeg: score?.rmsErrorDeg ?? null };
}

function replayFlights(): void {
  const { flightDirectories, outputDirectory } = parseArguments();
  const rmsErrorsByGroup = new Map<string, number[]>();
  console.log(SCORE_HEADER);
  for (const directory of flightDirectories) {
    try {
      const { group, rmsErrorDeg } = replayDirectory(directory, outputDirectory);
      if (rmsErrorDeg === null) continue;
      rmsErrorsByGroup.set(group, [...(rmsErrorsByGroup.get(group) ?? []), rmsErrorDeg]);
    } catch (error) {
      if (!(error instanceof LogFileError)) throw error;
      console.error(error.message);
      process.exitCode = 1;
    }
  }
  for (const [group, rmsErrorsDeg] of rmsErrorsByGroup) {
    if (rmsErrorsDeg.length > 1) console.log(formatGroupLine(group, rmsErrorsDeg));
  }
}

try {
  replayFlights();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
}
