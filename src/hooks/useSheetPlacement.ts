import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clampNumber } from '../utils/numbers';

/** The area that an open sheet may cover. The horizon stays in the rest of the window. */
export type SheetPlacement =
  | { readonly edge: 'right'; readonly width: number }
  | { readonly edge: 'bottom'; readonly maxHeight: number };

export function useSheetPlacement(): SheetPlacement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return width > height
    ? { edge: 'right', width: clampNumber(width * 0.38, 300, 400) + insets.right }
    : { edge: 'bottom', maxHeight: height / 2 };
}
