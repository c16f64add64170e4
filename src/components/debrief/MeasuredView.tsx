import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface MeasuredViewProps {
  /** Must give the view a size, because the content does not. */
  style: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Renders content that needs its size in points, once layout has measured it. */
export function MeasuredView({ style, children }: MeasuredViewProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View style={style}>
      <View
        testID="measured-view"
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) => {
          // The web reports a covered screen as empty.
          if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
        }}
      >
        {size && children(size)}
      </View>
    </View>
  );
}
