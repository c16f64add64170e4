import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteContext';
import type { InstrumentLayout } from './instrumentLayout';
import { buildCenteredStyle } from './instrumentStyles';

const HEIGHT = 36;
/** Outside the pitch ladder's labels, so that the wings cover none at moderate bank. */
const WING_ROOT_OFFSET = 60;
const THICKNESS = 7;

export interface AircraftSymbolProps {
  layout: InstrumentLayout;
}

export function AircraftSymbol({ layout }: AircraftSymbolProps) {
  const { centerX, centerY, aircraftHalfSpan, scale } = layout;
  const palette = usePalette();
  const halfSpan = aircraftHalfSpan / scale;
  const buildWingPath = (side: number) =>
    `M${side * (halfSpan - 2)} ${-THICKNESS / 2}H${side * WING_ROOT_OFFSET}v18` +
    `h${side * THICKNESS}V${THICKNESS / 2}H${side * (halfSpan - 2)}z`;
  const width = 2 * aircraftHalfSpan;
  const height = HEIGHT * scale;
  return (
    <View style={buildCenteredStyle(centerX, centerY, width, height)}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-halfSpan} ${-HEIGHT / 2} ${2 * halfSpan} ${HEIGHT}`}
      >
        <Path
          d={`${buildWingPath(-1)}${buildWingPath(1)}M-4.5 -4.5h9v9h-9z`}
          fill={palette.textPrimary}
          stroke={palette.background}
          strokeWidth={2.2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
