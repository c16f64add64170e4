import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteContext';
import { RADII } from '../../theme/tokens';
import type { InstrumentLayout } from './instrumentLayout';
import { buildCenteredStyle } from './instrumentStyles';
import { InstrumentText } from './InstrumentText';

/** The words shown in place of the horizon while the readings have no attitude. */
export interface AttitudeFailureText {
  readonly title: string;
  readonly cause?: string;
}

export interface AttitudeFailureProps extends AttitudeFailureText {
  layout: InstrumentLayout;
}

export function AttitudeFailure({ title, cause, layout }: AttitudeFailureProps) {
  const { centerX, centerY, ladderRadius, aircraftHalfSpan, scale } = layout;
  const palette = usePalette();
  const width = 2 * aircraftHalfSpan;
  const height = 2 * ladderRadius;
  const margin = 3 * scale;
  const boxStyle = {
    paddingHorizontal: 14 * scale,
    paddingVertical: 9 * scale,
    borderRadius: RADII.tile * scale,
    borderWidth: 2 * scale,
    borderColor: palette.cautionFlag,
    backgroundColor: palette.background,
  };
  return (
    <View style={[buildCenteredStyle(centerX, centerY, width, height), styles.container]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={
            `M${margin} ${margin}L${width - margin} ${height - margin}` +
            `M${width - margin} ${margin}L${margin} ${height - margin}`
          }
          stroke={palette.textPrimary}
          strokeWidth={4 * scale}
          strokeLinecap="round"
        />
      </Svg>
      <View style={boxStyle}>
        <InstrumentText fontSize={23 * scale} color="cautionFlag" style={styles.text}>
          {title}
        </InstrumentText>
        {cause !== undefined && (
          <InstrumentText fontSize={14 * scale} style={styles.text}>
            {cause}
          </InstrumentText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center' },
});
