import { Path } from 'react-native-svg';
import type { SpanKind, TimeSpan } from '../../recording/debrief/FlightAnalyzer';
import { usePalette } from '../../theme/PaletteContext';

const MINIMUM_BAND_WIDTH = 2;
const HATCH_SPACING = 5;
const UNDERLINE_HEIGHT = 3;

export interface SpanBandsProps {
  kind: SpanKind;
  spans: readonly TimeSpan[];
  durationMs: number;
  width: number;
  height: number;
}

/** SVG marks that differ in shape: hatching for a gap, a fill for no attitude, else an underline. */
export function SpanBands({ kind, spans, durationMs, width, height }: SpanBandsProps) {
  const palette = usePalette();
  const bands = spans.map(({ startMs, endMs }) => ({
    left: (startMs / durationMs) * width,
    width: Math.max(((endMs - startMs) / durationMs) * width, MINIMUM_BAND_WIDTH),
  }));
  if (bands.length === 0) return null;
  if (kind === 'gap') {
    const path = bands.map((band) => buildHatchPath(band.left, band.width, height)).join('');
    return <Path d={path} stroke={palette.textSecondary} strokeOpacity={0.55} />;
  }
  const top = kind === 'noAttitude' ? 0 : height - UNDERLINE_HEIGHT;
  return (
    <Path
      d={bands.map((band) => `M${band.left} ${top}h${band.width}V${height}H${band.left}z`).join('')}
      fill={palette.cautionFlag}
      fillOpacity={kind === 'noAttitude' ? 0.45 : 1}
    />
  );
}

/** Diagonals that rise to the right, cut to the band. */
function buildHatchPath(left: number, width: number, height: number): string {
  let path = '';
  for (let offset = HATCH_SPACING; offset < width + height; offset += HATCH_SPACING) {
    const startX = Math.max(offset - height, 0);
    const endX = Math.min(offset, width);
    path += `M${left + startX} ${offset - startX}L${left + endX} ${offset - endX}`;
  }
  return path;
}
