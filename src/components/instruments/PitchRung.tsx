import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteContext';
import type { InstrumentLayout } from './instrumentLayout';
import { buildCenteredStyle, computeFadeOpacity } from './instrumentStyles';
import { InstrumentText } from './InstrumentText';

/** Sizes at `scale` 1. `dashCount` applies below the horizon. */
const RUNG_SHAPES = {
  labeled: { width: 68, dashCount: 5 },
  medium: { width: 38, dashCount: 3 },
  fine: { width: 18, dashCount: 2 },
};
const RUNG_HEIGHT = 20;
const BARB_LENGTH = 7;
const LABEL_WIDTH = 24;
const FADE_LENGTH_DEG = 2.5;
/** The first 5° marks that a chevron replaces. */
const FIRST_CHEVRON_DEG = { sky: 35, ground: -25 };

export interface PitchRungProps {
  /** Position on the ladder. Beyond ±90° the rung is the inverted one on the far side. */
  angleDeg: number;
  pitchDeg: DerivedValue<number>;
  areChevronsVisible: DerivedValue<boolean>;
  layout: InstrumentLayout;
}

/** One mark of the pitch ladder, which fades out whole at the ladder's edge. */
export function PitchRung(props: PitchRungProps) {
  const { angleDeg } = props;
  const hasChevron =
    angleDeg % 10 !== 0 &&
    (angleDeg >= FIRST_CHEVRON_DEG.sky || angleDeg <= FIRST_CHEVRON_DEG.ground);
  return (
    <>
      <RungLine {...props} role={hasChevron ? 'replaceable' : 'permanent'} />
      {hasChevron && <Chevron {...props} />}
    </>
  );
}

type RungRole = 'permanent' | 'replaceable' | 'chevron';

function useRungStyles(props: PitchRungProps, role: RungRole, width: number, height: number) {
  const { angleDeg, pitchDeg, areChevronsVisible } = props;
  const { ladderRadius, pointsPerPitchDeg } = props.layout;
  const overhang = role === 'chevron' ? height / 4 : 0;
  const halfRangeDeg = (ladderRadius - overhang) / pointsPerPitchDeg;
  const fadeStyle = useAnimatedStyle(() => {
    const isShown = role === 'permanent' || areChevronsVisible.get() === (role === 'chevron');
    const clearanceDeg = halfRangeDeg - Math.abs(angleDeg - pitchDeg.get());
    return { opacity: isShown ? computeFadeOpacity(clearanceDeg, FADE_LENGTH_DEG) : 0 };
  });
  return [
    buildCenteredStyle(ladderRadius, ladderRadius - angleDeg * pointsPerPitchDeg, width, height),
    styles.rung,
    Math.abs(angleDeg) > 90 && styles.inverted,
    fadeStyle,
  ];
}

function RungLine({ role, ...props }: PitchRungProps & { role: RungRole }) {
  const { angleDeg, layout } = props;
  const { scale } = layout;
  const palette = usePalette();
  const isLabeled = angleDeg % 10 === 0;
  const shape = RUNG_SHAPES[isLabeled ? 'labeled' : angleDeg % 5 === 0 ? 'medium' : 'fine'];
  const color = angleDeg > 0 ? 'markOnSky' : 'markOnGround';
  const drawnWidth = shape.width + 4;
  const width = (drawnWidth + (isLabeled ? 2 * LABEL_WIDTH : 0)) * scale;
  const rungStyles = useRungStyles(props, role, width, RUNG_HEIGHT * scale);

  const label = isLabeled && (
    <InstrumentText fontSize={16 * scale} color={color} style={styles.label}>
      {90 - Math.abs(90 - Math.abs(angleDeg))}
    </InstrumentText>
  );
  return (
    <Animated.View testID={`pitch-rung-${angleDeg}`} style={rungStyles}>
      {label}
      <Svg
        width={drawnWidth * scale}
        height={RUNG_HEIGHT * scale}
        viewBox={`-2 ${-RUNG_HEIGHT / 2} ${drawnWidth} ${RUNG_HEIGHT}`}
      >
        <Path
          d={buildRungPath(angleDeg, shape.width, angleDeg > 0 ? 1 : shape.dashCount)}
          stroke={palette[color]}
          strokeWidth={isLabeled ? 2.2 : 1.6}
          strokeLinecap="round"
        />
      </Svg>
      {label}
    </Animated.View>
  );
}

function buildRungPath(angleDeg: number, width: number, dashCount: number): string {
  const gapLength = 5.5;
  const period = (width + gapLength) / dashCount;
  const line = Array.from(
    { length: dashCount },
    (_, index) => `M${index * period} 0h${period - gapLength}`,
  ).join('');
  if (angleDeg % 10 !== 0 || Math.abs(angleDeg) === 90) return line;
  const barbLength = Math.sign(angleDeg) * BARB_LENGTH;
  return `${line}M0 0v${barbLength}M${width} 0v${barbLength}`;
}

function Chevron(props: PitchRungProps) {
  const { angleDeg, layout } = props;
  const palette = usePalette();
  const height = 7 * layout.pointsPerPitchDeg;
  const width = 58 * layout.scale;
  const rungStyles = useRungStyles(props, 'chevron', width, height);
  const isOnSky = angleDeg > 0;
  return (
    <Animated.View testID={isOnSky ? 'chevron-down' : 'chevron-up'} style={rungStyles}>
      <Svg width={width} height={height} viewBox="0 0 68 44" preserveAspectRatio="none">
        <Path
          d={isOnSky ? 'M0 0h15l19 24 19-24h15L34 44z' : 'M0 44h15l19-24 19 24h15L34 0z'}
          fill={isOnSky ? palette.markOnSky : palette.markOnGround}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rung: { flexDirection: 'row', alignItems: 'center' },
  inverted: { transform: [{ rotate: '180deg' }] },
  label: { flex: 1, textAlign: 'center' },
});
