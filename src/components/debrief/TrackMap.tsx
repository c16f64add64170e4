import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useReplayValue } from '../../hooks/useReplay';
import { useUnitSet } from '../../hooks/useRuntime';
import type { GroundTrack } from '../../recording/debrief/GroundTrackBuilder';
import type { ReplayController } from '../../recording/debrief/ReplayController';
import { getPosition, hasPosition } from '../../recording/debrief/rowValues';
import {
  buildTrackPath,
  fitTrackProjection,
  projectPosition,
  roundDownScaleLength,
  type TrackProjection,
} from '../../recording/debrief/trackProjection';
import { usePalette } from '../../theme/PaletteContext';
import { convertFromSi, convertToSi } from '../../utils/units';
import { Icon } from '../Icon';
import { InstrumentText } from '../instruments/InstrumentText';
import { formatWithUnit } from './debriefText';
import type { Size } from './MeasuredView';
import { TrackAirports } from './TrackAirports';

const TRACK_MARGIN = 32;
const MAXIMUM_SCALE_BAR_WIDTH = 90;
const MARKER_SIZE = 26;

export interface TrackMapProps {
  /** With at least one position. */
  track: GroundTrack;
  replay: ReplayController;
  size: Size;
}

/** The ground track, north up, on a grid whose squares are as long as the scale bar. */
export function TrackMap({ track, replay, size }: TrackMapProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { distance: unit } = useUnitSet();
  const projection = useMemo(() => fitTrackProjection(track, size, TRACK_MARGIN), [track, size]);
  const { segments } = track;
  const trackPath = useMemo(() => buildTrackPath(projection, segments), [projection, segments]);
  const outages = segments
    .slice(1)
    .map((segment, index) => [...segments[index].slice(-1), segment[0]]);
  const start = projectPosition(projection, segments[0][0]);

  const maximumScaleM = MAXIMUM_SCALE_BAR_WIDTH * projection.metersPerPoint;
  const scaleLength = roundDownScaleLength(convertFromSi(maximumScaleM, unit));
  const scaleWidth = convertToSi(scaleLength, unit) / projection.metersPerPoint;

  return (
    <View accessible role="img" aria-label={t('debrief.track.label')} style={size}>
      <Svg {...size}>
        <Path d={buildGridPath(size, scaleWidth)} stroke={palette.border} strokeWidth={0.5} />
        <Path
          d={buildTrackPath(projection, outages)}
          stroke={palette.textSecondary}
          strokeWidth={1.5}
          strokeDasharray={[3, 5]}
        />
        <Path
          d={trackPath}
          fill="none"
          stroke={palette.textPrimary}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle cx={start.x} cy={start.y} r={4} fill={palette.textPrimary} />
      </Svg>
      <TrackAirports projection={projection} size={size} />
      <View style={styles.north}>
        <Icon name="arrow-up" size={13} color="textSecondary" />
        <InstrumentText fontSize={12} color="textSecondary">
          {t('debrief.track.north')}
        </InstrumentText>
      </View>
      <View style={styles.scale}>
        <View
          style={[styles.scaleBar, { width: scaleWidth, borderColor: palette.textSecondary }]}
        />
        <InstrumentText fontSize={12} color="textSecondary">
          {formatWithUnit(scaleLength, unit.id)}
        </InstrumentText>
      </View>
      <AircraftMarker replay={replay} projection={projection} />
    </View>
  );
}

function AircraftMarker({
  replay,
  projection,
}: {
  replay: ReplayController;
  projection: TrackProjection;
}) {
  const palette = usePalette();
  const pose = useReplayValue(replay, ({ frame: { row } }) =>
    row !== null && hasPosition(row)
      ? { ...projectPosition(projection, getPosition(row)), trackDeg: row.trackDeg }
      : null,
  );
  const positionStyle = useAnimatedStyle(() => {
    const { x = 0, y = 0, trackDeg = 0 } = pose.get() ?? {};
    return {
      opacity: pose.get() === null ? 0 : 1,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${trackDeg ?? 0}deg` }],
    };
  });
  // A stationary aircraft has no track, so it is drawn without a direction.
  const arrowStyle = useAnimatedStyle(() => ({ opacity: pose.get()?.trackDeg === null ? 0 : 1 }));
  const outline = { fill: palette.textPrimary, stroke: palette.surface, strokeWidth: 2 };
  return (
    <Animated.View testID="track-marker" style={[styles.marker, positionStyle]}>
      <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
        <Circle cx={13} cy={13} r={5.5} {...outline} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, arrowStyle]}>
        <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
          <Path d="M13 1.5L23 24L13 19.5L3 24z" strokeLinejoin="round" {...outline} />
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}

function buildGridPath({ width, height }: Size, spacing: number): string {
  let path = '';
  for (let x = 12; x < width; x += spacing) path += `M${x} 0v${height}`;
  for (let y = spacing / 2; y < height; y += spacing) path += `M0 ${y}h${width}`;
  return path;
}

const styles = StyleSheet.create({
  north: { position: 'absolute', top: 8, right: 12, flexDirection: 'row', alignItems: 'center' },
  scale: {
    position: 'absolute',
    left: 12,
    bottom: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
  },
});
