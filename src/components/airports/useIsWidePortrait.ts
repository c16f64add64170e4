import { useWindowDimensions } from 'react-native';

const MINIMUM_WIDTH = 600;

/** Whether the sheet and the map pane have room for ten keys, or for two columns of airports. */
export function useIsWidePortrait(): boolean {
  const { width, height } = useWindowDimensions();
  return width <= height && width >= MINIMUM_WIDTH;
}
