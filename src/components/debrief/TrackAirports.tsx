import { StyleSheet, View } from 'react-native';

import { getAirportPosition } from '../../airports/airport';
import type { AirportTable } from '../../airports/AirportTable';
import { useAirports } from '../../hooks/useAirports';
import { projectPosition, type TrackProjection } from '../../recording/debrief/trackProjection';
import { usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { InstrumentText } from '../instruments/InstrumentText';
import type { Size } from './MeasuredView';

const MAXIMUM_AIRPORT_COUNT = 6;
const LABEL_SIZE = { width: 56, height: 24 };
const SYMBOL_SIZE = 12;

interface AirportLabel {
  readonly ident: string;
  readonly x: number;
  readonly y: number;
}

export interface TrackAirportsProps {
  projection: TrackProjection;
  size: Size;
}

/** The airports at the ends of the track and around it. */
export function TrackAirports({ projection, size }: TrackAirportsProps) {
  const styles = usePaletteStyles(buildStyles);
  const table = useAirports((state) => state.table);
  if (table === null) return null;
  return placeLabels(table, projection, size).map(({ ident, x, y }) => (
    <View key={`${x} ${y}`} style={[styles.airport, { left: x, top: y }]}>
      <View style={styles.symbol} />
      <InstrumentText fontSize={12} color="textSecondary" style={styles.ident}>
        {ident}
      </InstrumentText>
    </View>
  ));
}

/** Leaves out each label that would be cut by the edge or cover an earlier one. */
function placeLabels(table: AirportTable, projection: TrackProjection, size: Size): AirportLabel[] {
  const { center, endpoints, metersPerPoint } = projection;
  const airports = [
    ...endpoints.flatMap((position) => table.findNearest(position, { maximumCount: 1 })),
    ...table.findNearest(center, {
      maximumCount: MAXIMUM_AIRPORT_COUNT,
      maximumDistanceM: (metersPerPoint * Math.hypot(size.width, size.height)) / 2,
    }),
  ];
  const { width, height } = LABEL_SIZE;
  const labels: AirportLabel[] = [];
  for (const airport of airports) {
    const { x, y } = projectPosition(projection, getAirportPosition(airport));
    const isInside =
      x > width / 3 && x < size.width - width / 3 && y > height && y < size.height - height;
    const isClear = labels.every(
      (label) => Math.abs(label.x - x) > width || Math.abs(label.y - y) > height,
    );
    if (isInside && isClear) labels.push({ ident: airport.ident, x, y });
  }
  return labels;
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    airport: {
      position: 'absolute',
      alignItems: 'center',
      width: LABEL_SIZE.width,
      marginLeft: -LABEL_SIZE.width / 2,
      marginTop: -SYMBOL_SIZE / 2,
    },
    ident: { paddingHorizontal: 3, borderRadius: 4, backgroundColor: palette.surface },
    symbol: {
      width: SYMBOL_SIZE,
      height: SYMBOL_SIZE,
      borderRadius: SYMBOL_SIZE / 2,
      borderWidth: 1.5,
      borderColor: palette.textSecondary,
    },
  });
}
