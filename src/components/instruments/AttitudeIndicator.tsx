import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { AircraftSymbol } from './AircraftSymbol';
import { AttitudeFailure, type AttitudeFailureText } from './AttitudeFailure';
import { Horizon } from './Horizon';
import type { InstrumentLayout } from './instrumentLayout';
import { PitchLadder } from './PitchLadder';
import type { ReadingsSource } from './readings';
import { useAttitudeReadings } from './useAttitudeReadings';

export interface AttitudeIndicatorProps {
  readings: ReadingsSource;
  layout: InstrumentLayout;
  failureText: AttitudeFailureText;
  areChevronsEnabled: boolean;
}

/** The horizon and the failure mark are both mounted, so the UI thread alone can swap them. */
export function AttitudeIndicator({
  readings,
  layout,
  failureText,
  areChevronsEnabled,
}: AttitudeIndicatorProps) {
  const { width, height, centerX, centerY, ladderRadius, scale } = layout;
  const { rollDeg, pitchDeg, horizonStyle, failureStyle } = useAttitudeReadings(readings);
  // No rung may lie on the wrong fill, so the horizon stops outside the ladder.
  const verticalLimit = ladderRadius + 9 * scale;
  return (
    <>
      <Animated.View aria-hidden testID="attitude" style={[StyleSheet.absoluteFill, horizonStyle]}>
        <Horizon
          testID="horizon"
          rollDeg={rollDeg}
          pitchDeg={pitchDeg}
          centerX={centerX}
          centerY={centerY}
          radius={Math.hypot(
            Math.max(centerX, width - centerX),
            Math.max(centerY, height - centerY),
          )}
          pointsPerPitchDeg={layout.pointsPerPitchDeg}
          horizontalLimit={Math.max(verticalLimit, layout.altitudeTape.left - centerX - 48 * scale)}
          verticalLimit={verticalLimit}
          scale={scale}
        />
        <PitchLadder
          rollDeg={rollDeg}
          pitchDeg={pitchDeg}
          layout={layout}
          areChevronsEnabled={areChevronsEnabled}
        />
        <AircraftSymbol layout={layout} />
      </Animated.View>
      <Animated.View
        aria-hidden
        testID="attitude-failure"
        style={[StyleSheet.absoluteFill, failureStyle]}
      >
        <AttitudeFailure {...failureText} layout={layout} />
      </Animated.View>
    </>
  );
}
