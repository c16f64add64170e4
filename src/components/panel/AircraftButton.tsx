import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../hooks/useRuntime';
import { useZeroPitch } from '../../hooks/useZeroPitch';
import { usePalette } from '../../theme/PaletteContext';
import { RADII, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import type { InstrumentLayout } from '../instruments/instrumentLayout';
import { buildCenteredStyle } from '../instruments/instrumentStyles';
import { buildPressedStyle } from './OverlayButton';

const LONG_PRESS_DURATION_MS = 500;
/** A finger drifts in turbulence; a longer movement, in points, is a brush past the screen. */
const MAXIMUM_DRIFT = 24;

export interface AircraftButtonProps {
  layout: InstrumentLayout;
  /** On Android a transparent view above a gesture, such as a sheet's backdrop, does not block it. */
  isEnabled: boolean;
  onLongPress: () => void;
}

/** The touch target over the aircraft symbol: a tap zeroes the pitch. */
export function AircraftButton({ layout, isEnabled, onLongPress }: AircraftButtonProps) {
  const { centerX, centerY, aircraftHalfSpan, scale } = layout;
  const { t } = useTranslation();
  const palette = usePalette();
  const { haptics } = useServices();
  const zeroPitch = useZeroPitch();
  const [isPressed, setIsPressed] = useState(false);

  const openTrims = () => {
    haptics.playEffect('impact');
    onLongPress();
  };
  const longPress = Gesture.LongPress()
    .withTestId('aircraft-long-press')
    .enabled(isEnabled)
    .runOnJS(true)
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(MAXIMUM_DRIFT)
    .onBegin(() => setIsPressed(true))
    .onStart(openTrims)
    .onFinalize(() => setIsPressed(false));
  const tap = Gesture.Tap()
    .withTestId('aircraft-tap')
    .enabled(isEnabled)
    .runOnJS(true)
    .maxDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(MAXIMUM_DRIFT)
    .onStart(() => zeroPitch());
  const performAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    nativeEvent.actionName === 'activate' ? zeroPitch() : openTrims();

  const height = Math.max(64 * scale, TOUCH_TARGET_SIZE);
  return (
    <GestureDetector gesture={Gesture.Exclusive(longPress, tap)}>
      <View
        accessible
        role="button"
        aria-label={t('panel.aircraft.zeroPitch')}
        accessibilityActions={[
          { name: 'activate' },
          { name: 'longpress', label: t('panel.aircraft.openTrims') },
        ]}
        onAccessibilityAction={performAction}
        collapsable={false}
        style={[
          buildCenteredStyle(centerX, centerY, 2 * aircraftHalfSpan + 12 * scale, height),
          isPressed && buildPressedStyle(palette, RADII.pill),
        ]}
      />
    </GestureDetector>
  );
}
