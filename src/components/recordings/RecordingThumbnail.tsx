import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { OUTLINE_BOX_SIZE } from '../../recording/format/TrackOutline';
import { usePalette, usePaletteStyles } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import { buildSurfaceStyle } from '../Card';
import { Icon } from '../Icon';

const TILE_SIZE = 60;
const VIEW_MARGIN = 18;
const VIEW_SIZE = OUTLINE_BOX_SIZE + 2 * VIEW_MARGIN;
/** react-native-svg's native parser throws on any other text, which an edited file could hold. */
const VALID_OUTLINE = /^(\d+),(\d+)(?: \d+,\d+)+$/;

export interface RecordingThumbnailProps {
  trackOutline: string;
}

/** The ground track with a dot at its start, or an icon for a recording without one. */
export function RecordingThumbnail({ trackOutline }: RecordingThumbnailProps) {
  const palette = usePalette();
  const styles = usePaletteStyles(buildStyles);
  const match = VALID_OUTLINE.exec(trackOutline);
  return (
    <View aria-hidden style={styles.tile}>
      {match === null ? (
        <Icon name="pulse-outline" size={24} color="textSecondary" />
      ) : (
        <Svg
          width={TILE_SIZE - 2}
          height={TILE_SIZE - 2}
          viewBox={`${-VIEW_MARGIN} ${-VIEW_MARGIN} ${VIEW_SIZE} ${VIEW_SIZE}`}
        >
          <Polyline
            points={trackOutline}
            fill="none"
            stroke={palette.textPrimary}
            strokeWidth={3.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={match[1]}
            cy={match[2]}
            r={6}
            fill={palette.background}
            stroke={palette.textPrimary}
            strokeWidth={3.6}
          />
        </Svg>
      )}
    </View>
  );
}

function buildStyles(palette: Palette) {
  return StyleSheet.create({
    tile: {
      ...buildSurfaceStyle(palette, RADII.tile),
      backgroundColor: palette.background,
      width: TILE_SIZE,
      height: TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
}
