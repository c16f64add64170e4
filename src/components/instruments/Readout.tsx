import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteContext';
import { AnimatedText } from './AnimatedText';
import type { Rect } from './instrumentLayout';
import { buildRectStyle } from './instrumentStyles';

export interface ReadoutProps {
  text: DerivedValue<string>;
  label: string;
  /** The box, without its pointer. */
  rect: Rect;
  pointerEdge: 'left' | 'right' | 'top';
  fontSize: number;
  scale: number;
  testID: string;
  /** Default: the width of the box. `children` fill the rest. */
  digitsWidth?: number;
  children?: ReactNode;
}

/** The boxed digits of a tape, with a pointer toward its ticks. */
export function Readout(props: ReadoutProps) {
  const {
    text,
    label,
    rect,
    pointerEdge,
    fontSize,
    scale,
    testID,
    digitsWidth = rect.width,
  } = props;
  const palette = usePalette();
  const { width, height } = rect;
  const pointerLength = 7 * scale;
  const margin = pointerLength + 2 * scale;
  const canvas = {
    left: -margin,
    top: -margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
  return (
    <View style={[buildRectStyle(rect), styles.box]}>
      <View style={buildRectStyle(canvas)}>
        <Svg
          width={canvas.width}
          height={canvas.height}
          viewBox={`${canvas.left} ${canvas.top} ${canvas.width} ${canvas.height}`}
        >
          <Path
            d={buildOutlinePath(rect, pointerEdge, pointerLength)}
            fill={palette.background}
            stroke={palette.textPrimary}
            strokeWidth={1.8 * scale}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <AnimatedText
        text={text}
        label={label}
        fontSize={fontSize}
        testID={testID}
        style={{ width: digitsWidth, height }}
      />
      {props.children}
    </View>
  );
}

/** A rounded rectangle, drawn clockwise. Its corner radius and its pointer both measure `size`. */
function buildOutlinePath(
  { width, height }: Rect,
  pointerEdge: ReadoutProps['pointerEdge'],
  size: number,
): string {
  const pointers = {
    top: `H${width / 2 - size}l${size} ${-size}l${size} ${size}`,
    right: `V${height / 2 - size}l${size} ${size}l${-size} ${size}`,
    left: `V${height / 2 + size}l${-size} ${-size}l${size} ${-size}`,
  };
  const getPointer = (edge: typeof pointerEdge) => (edge === pointerEdge ? pointers[edge] : '');
  return (
    `M${size} 0${getPointer('top')}H${width - size}Q${width} 0 ${width} ${size}` +
    `${getPointer('right')}V${height - size}Q${width} ${height} ${width - size} ${height}` +
    `H${size}Q0 ${height} 0 ${height - size}${getPointer('left')}V${size}Q0 0 ${size} 0z`
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row' },
});
