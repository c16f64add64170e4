import { StyleSheet, TextInput, type StyleProp, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { usePalette } from '../../theme/PaletteContext';
import type { Palette } from '../../theme/palettes';
import { buildTextStyle } from './instrumentStyles';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

export interface AnimatedTextProps {
  text: DerivedValue<string>;
  fontSize: number;
  color?: keyof Palette;
  /** The accessible name. Without it the text is decorative. */
  label?: string;
  /** Must give a width and a height: the view does not grow with its text. */
  style: StyleProp<TextStyle>;
  testID?: string;
}

/** Text that changes on the UI thread. Only a `TextInput` takes its content as a native prop. */
export function AnimatedText({
  text,
  fontSize,
  color = 'textPrimary',
  label,
  style,
  testID,
}: AnimatedTextProps) {
  const palette = usePalette();
  // `defaultValue` gives the first render its text, and keeps it when React renders again.
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <AnimatedTextInput
      animatedProps={animatedProps}
      readOnly
      tabIndex={-1}
      allowFontScaling={false}
      underlineColorAndroid="transparent"
      aria-label={label}
      aria-hidden={label === undefined}
      testID={testID}
      style={[buildTextStyle(fontSize, palette[color]), styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    // Keeps the text above earlier, absolutely positioned siblings on every platform.
    position: 'relative',
    padding: 0,
    textAlign: 'center',
    verticalAlign: 'middle',
    pointerEvents: 'none',
  },
});
