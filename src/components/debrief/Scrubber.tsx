import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useReplayState, useReplayValue } from '../../hooks/useReplay';
import type { ReplayController } from '../../recording/debrief/ReplayController';
import { formatElapsedTime } from '../recordings/recordingText';

const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The horizontal extent of a time axis, in points from its view's left edge. */
export interface TimeAxis {
  readonly left: number;
  readonly width: number;
}

export interface ScrubberProps {
  replay: ReplayController;
  axis: TimeAxis;
  /** The accessible name. */
  label: string;
  /** Draws the cursor, whose left edge follows the replay's position. */
  cursorStyle: StyleProp<ViewStyle>;
  children: ReactNode;
  testID: string;
}

/** Fills its parent, and moves the replay with a tap, a horizontal drag or a screen reader. */
export function Scrubber({ replay, axis, label, cursorStyle, children, testID }: ScrubberProps) {
  const { t } = useTranslation();
  const { durationMs } = replay.log;
  const stepMs = durationMs / ACCESSIBILITY_STEP_COUNT;
  // While the position moves, coarse steps keep it from rendering on every frame.
  const announcedMs = useReplayState(replay, ({ positionMs, isPlaying, isScrubbing }) =>
    isPlaying || isScrubbing ? Math.floor(positionMs / stepMs) * stepMs : positionMs,
  );
  const cursorX = useReplayValue(
    replay,
    ({ positionMs }) => Math.round(4 * (axis.left + (positionMs / durationMs) * axis.width)) / 4,
  );
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: cursorX.get() }] }));

  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {children}
        <Animated.View style={[styles.cursor, cursorStyle, animatedStyle]} />
      </View>
      <GestureDetector gesture={createGesture(replay, axis, testID)} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={Math.floor(durationMs / 1000)}
          aria-valuenow={Math.floor(announcedMs / 1000)}
          aria-valuetext={t('debrief.replay.positionValue', {
            elapsed: formatElapsedTime(announcedMs),
            duration: formatElapsedTime(durationMs),
          })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            replay.seekBy(nativeEvent.actionName === 'increment' ? stepMs : -stepMs)
          }
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </>
  );
}

/** It runs on the JavaScript thread, which holds the rows. */
function createGesture(replay: ReplayController, axis: TimeAxis, testID: string) {
  const seekToPointer = ({ x }: { x: number }) =>
    replay.seekTo(((x - axis.left) / axis.width) * replay.log.durationMs);
  const drag = Gesture.Pan()
    .withTestId(`${testID}-drag`)
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart((event) => {
      replay.setScrubbing(true);
      seekToPointer(event);
    })
    .onUpdate(seekToPointer)
    .onEnd(() => replay.setScrubbing(false));
  const tap = Gesture.Tap().runOnJS(true).maxDistance(12).onStart(seekToPointer);
  return Gesture.Race(drag, tap);
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', left: 0 },
});
