import type { TextStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { AnimatedText } from './AnimatedText';
import type { Rect } from './instrumentLayout';
import { buildRectStyle, computeFadeOpacity } from './instrumentStyles';
import { roundToStep, type Reading } from './readings';
import type { TapeGraduation } from './tapeScales';

/** More than any tape shows, and a divisor of the heading tape's 36, so north changes no text. */
const LABEL_COUNT = 9;

export interface TapeLabelsProps {
  value: Reading;
  graduation: TapeGraduation;
  pointsPerUnit: number;
  isHorizontal: boolean;
  /** The bounds of a label whose value is the current one. */
  labelRect: Rect;
  /** A label is invisible beyond these offsets from `labelRect`, in points. */
  minimumOffset: number;
  maximumOffset: number;
  /** A label is invisible within this offset, where the readout would cut it. */
  readoutOffset: number;
  fontSize: number;
  textAlign: TextStyle['textAlign'];
  /** A worklet. */
  formatLabel: (labelValue: number) => string;
  testID: string;
}

/** A fixed set of labels. One that leaves the tape takes a new value and enters at the far end. */
export function TapeLabels(props: TapeLabelsProps) {
  return Array.from({ length: LABEL_COUNT }, (_, index) => (
    <TapeLabel key={index} {...props} index={index} />
  ));
}

function TapeLabel(props: TapeLabelsProps & { index: number }) {
  const { value, pointsPerUnit, isHorizontal, labelRect, fontSize, formatLabel, index } = props;
  const { minimumOffset, maximumOffset, readoutOffset } = props;
  const { labelStep, minimum = -Infinity } = props.graduation;
  const fadeLength = fontSize * 0.3;

  const labelValue = useDerivedValue(() => {
    const phase = index * labelStep;
    return phase + roundToStep((value.get() ?? 0) - phase, LABEL_COUNT * labelStep);
  });
  const text = useDerivedValue(() => formatLabel(labelValue.get()));
  const movementStyle = useAnimatedStyle(() => {
    const distance = (labelValue.get() - (value.get() ?? 0)) * pointsPerUnit;
    const offset = isHorizontal ? distance : -distance;
    const clearance = Math.min(
      offset - minimumOffset,
      maximumOffset - offset,
      Math.abs(offset) - readoutOffset,
    );
    const isShown = value.get() !== null && labelValue.get() >= minimum;
    return {
      opacity: isShown ? computeFadeOpacity(clearance, fadeLength) : 0,
      transform: [isHorizontal ? { translateX: offset } : { translateY: offset }],
    };
  });

  return (
    <Animated.View testID={props.testID} style={[buildRectStyle(labelRect), movementStyle]}>
      <AnimatedText
        text={text}
        fontSize={fontSize}
        style={{ width: labelRect.width, height: labelRect.height, textAlign: props.textAlign }}
      />
    </Animated.View>
  );
}
