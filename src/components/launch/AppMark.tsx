import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { LOGO_GEOMETRY } from '../../theme/logoGeometry';
import { usePalette } from '../../theme/PaletteContext';

export interface AppMarkProps {
  size: number;
}

/** The app's icon in the colours of the current mode. */
export function AppMark({ size }: AppMarkProps) {
  const palette = usePalette();
  const { size: boxSize, groundPath, wingsPath, outlineWidth, wingsWidth } = LOGO_GEOMETRY;
  const borderRadius = (size * LOGO_GEOMETRY.cornerRadius) / boxSize;
  return (
    <View aria-hidden style={[styles.frame, { borderRadius, borderColor: palette.border }]}>
      <Svg width={size - 2} height={size - 2} viewBox={`0 0 ${boxSize} ${boxSize}`}>
        <Rect width={boxSize} height={boxSize} fill={palette.skyFill} />
        <Path d={groundPath} fill={palette.groundFill} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={wingsPath} stroke={palette.background} strokeWidth={outlineWidth} />
          <Path d={wingsPath} stroke={palette.textPrimary} strokeWidth={wingsWidth} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1 },
});
