import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import type { Rect } from './instrumentLayout';
import { buildBackdropStyle, buildRectStyle } from './instrumentStyles';

export interface InstrumentFaceProps {
  rect: Rect;
  borderRadius: number;
  children: ReactNode;
}

/** An instrument's backdrop. The border is a sibling, so it does not shift `children`. */
export function InstrumentFace({ rect, borderRadius, children }: InstrumentFaceProps) {
  const palette = usePalette();
  return (
    <View style={buildRectStyle(rect)}>
      <View style={[StyleSheet.absoluteFill, buildBackdropStyle(palette, borderRadius)]} />
      {children}
    </View>
  );
}
