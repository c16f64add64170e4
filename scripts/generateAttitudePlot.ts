/** Draws the plot in docs/attitude.md: one replayed flight against its truth. */
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readFlightLog } from './replay/flightLog';
import { replayFlight } from './replay/replayFlight';
import { compareWithTruth } from './replay/scoreFlight';

const FLIGHT_DIRECTORY = 'test/data/flights/gps-outage';
const OUTPUT_PATH = 'docs/generated/attitude-gps-outage.svg';
const WIDTH = 860;
const PLOT_LEFT = 56;
const PLOT_RIGHT = WIDTH - 16;
const PANEL_PITCH = 170;
const PANEL_HEIGHT = 130;
const TOP_MARGIN = 58;
const POINTS_PER_S = 2;
const TRUTH_STYLE = 'stroke="#b4b9c0" stroke-width="4"';
const ESTIMATE_STYLE = 'stroke="#0b57d0" stroke-width="1.3"';

type Point = readonly [timeS: number, valueDeg: number | null];

interface Panel {
  readonly title: string;
  readonly rangeDeg: readonly [number, number];
  readonly truth: readonly Point[];
  readonly estimate: readonly Point[];
}

const log = readFlightLog(FLIGHT_DIRECTORY);
const estimates = replayFlight(log);
const durationS = estimates[estimates.length - 1].timestampS;
const timeScale = scaleLinear([0, durationS], [PLOT_LEFT, PLOT_RIGHT]);

function selectPoints<Row extends { timestampS: number }>(
  rows: readonly Row[],
  getValueDeg: (row: Row) => number | null,
): Point[] {
  const stride = Math.round(rows.length / durationS / POINTS_PER_S);
  return rows
    .filter((_, index) => index % stride === 0)
    .map((row) => [row.timestampS, getValueDeg(row)]);
}

function drawGpsOutage(top: number): string {
  const returnIndex = log.gps.findIndex(
    (fix, index) => index > 0 && fix.timestampS - log.gps[index - 1].timestampS > 3,
  );
  const left = Math.round(timeScale(log.gps[returnIndex - 1].timestampS));
  const width = Math.round(timeScale(log.gps[returnIndex].timestampS)) - left;
  return `<rect x="${left}" y="${top}" width="${width}" height="${PANEL_HEIGHT}" fill="#fff1cc"/>`;
}

function drawPanel({ title, rangeDeg, truth, estimate }: Panel, panelIndex: number): string {
  const top = TOP_MARGIN + panelIndex * PANEL_PITCH;
  const valueScale = scaleLinear(rangeDeg, [top + PANEL_HEIGHT, top]);
  const formatPath = line<Point>()
    .defined(([, valueDeg]) => valueDeg !== null)
    .x(([timeS]) => timeScale(timeS))
    .y(([, valueDeg]) => valueScale(valueDeg ?? 0))
    .digits(1);
  const gridLines = valueScale.ticks(4).map((valueDeg) => {
    const y = Math.round(valueScale(valueDeg));
    return (
      `<path d="M${PLOT_LEFT} ${y}H${PLOT_RIGHT}" stroke="#0002"/>` +
      `<text x="${PLOT_LEFT - 8}" y="${y + 4}" text-anchor="end">${valueDeg}°</text>`
    );
  });
  return [
    drawGpsOutage(top),
    ...gridLines,
    `<text x="${PLOT_LEFT}" y="${top - 8}" font-weight="bold">${title}</text>`,
    `<path d="${formatPath(truth) ?? ''}" fill="none" ${TRUTH_STYLE}/>`,
    `<path d="${formatPath(estimate) ?? ''}" fill="none" ${ESTIMATE_STYLE}/>`,
  ].join('\n');
}

const panels: Panel[] = [
  {
    title: 'Roll',
    rangeDeg: [-40, 40],
    truth: selectPoints(log.truth, (row) => row.rollDeg),
    estimate: selectPoints(estimates, (row) => row.rollDeg),
  },
  {
    title: 'Pitch',
    rangeDeg: [-10, 10],
    truth: selectPoints(log.truth, (row) => row.pitchDeg),
    estimate: selectPoints(estimates, (row) => row.pitchDeg),
  },
  {
    title: 'Tilt error',
    rangeDeg: [0, 5],
    truth: [],
    estimate: selectPoints(compareWithTruth(estimates, log.truth), (row) => row.tiltErrorDeg),
  },
];
const height = TOP_MARGIN + panels.length * PANEL_PITCH;
const timeLabels = timeScale
  .ticks(8)
  .map(
    (timeS) =>
      `<text x="${Math.round(timeScale(timeS))}" y="${height - 20}" text-anchor="middle">${timeS} s</text>`,
  );

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(
  OUTPUT_PATH,
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${height}" font-family="sans-serif" font-size="13" fill="#222">
<rect width="${WIDTH}" height="${height}" fill="#fff"/>
<path d="M500 20h28" ${TRUTH_STYLE}/><text x="534" y="24">Truth</text>
<path d="M600 20h28" ${ESTIMATE_STYLE}/><text x="634" y="24">Levelwing</text>
<rect x="730" y="12" width="28" height="16" fill="#fff1cc"/><text x="764" y="24">No GPS</text>
${[...panels.map(drawPanel), ...timeLabels].join('\n')}
</svg>
`,
);
