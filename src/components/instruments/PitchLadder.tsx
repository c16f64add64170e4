import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { formatWorldRotation } from './horizonGeometry';
import type { InstrumentLayout } from './instrumentLayout';
import { buildCenteredStyle } from './instrumentStyles';
import { PitchRung } from './PitchRung';
import { roundToStep, type Reading } from './readings';

const CHEVRON_PITCH_LIMITS_DEG = { noseUp: 30, noseDown: -15 };
/** Rungs continue past the vertical, so that the ladder is continuous through a loop. */
const MAXIMUM_RUNG_DEG = 110;
const FINE_RUNG_LIMIT_DEG = 20;
const FADE_RESOLUTION_DEG = 0.25;

const RUNG_ANGLES_DEG = Array.from({ length: MAXIMUM_RUNG_DEG / 2.5 }, (_, i) => (i + 1) * 2.5)
  .filter((angleDeg) => angleDeg < FINE_RUNG_LIMIT_DEG || angleDeg % 5 === 0)
  .flatMap((angleDeg) => [angleDeg, -angleDeg]);

export interface PitchLadderProps {
  rollDeg: Reading;
  pitchDeg: Reading;
  layout: InstrumentLayout;
  areChevronsEnabled: boolean;
}

export function PitchLadder({ rollDeg, pitchDeg, layout, areChevronsEnabled }: PitchLadderProps) {
  const { centerX, centerY, ladderRadius, pointsPerPitchDeg } = layout;
  const attitudeStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: formatWorldRotation(rollDeg.get()) },
      { translateY: (pitchDeg.get() ?? 0) * pointsPerPitchDeg },
    ],
  }));
  // Every rung depends on this value, so it changes in coarse steps.
  const coarsePitchDeg = useDerivedValue(() =>
    roundToStep(pitchDeg.get() ?? 0, FADE_RESOLUTION_DEG),
  );
  const areChevronsVisible = useDerivedValue(() => {
    const { noseUp, noseDown } = CHEVRON_PITCH_LIMITS_DEG;
    return areChevronsEnabled && (coarsePitchDeg.get() > noseUp || coarsePitchDeg.get() < noseDown);
  });

  const size = 2 * ladderRadius;
  return (
    <Animated.View
      aria-hidden
      testID="pitch-ladder"
      style={[buildCenteredStyle(centerX, centerY, size, size), attitudeStyle]}
    >
      {RUNG_ANGLES_DEG.map((angleDeg) => (
        <PitchRung
          key={angleDeg}
          angleDeg={angleDeg}
          pitchDeg={coarsePitchDeg}
          areChevronsVisible={areChevronsVisible}
          layout={layout}
        />
      ))}
    </Animated.View>
  );
}
