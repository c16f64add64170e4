import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { useRuntime } from './useRuntime';

/**
 * Starts the alignment on mount, and opens the panel when it ends. Returns a function that starts
 * it again.
 */
export function useAlignment(): () => void {
  const navigation = useNavigation();
  const { services, flightSession, calibrationStore } = useRuntime();
  const { display } = services;

  const startAlignment = useCallback(() => {
    void display.lockCurrentLandscapeSide();
    flightSession.startAlignment();
  }, [display, flightSession]);

  // A layout effect, so that the full progress bar of an earlier alignment is never drawn.
  useLayoutEffect(() => {
    startAlignment();
    const unsubscribe = flightSession.stateStore.subscribe(({ attitude: { alignment } }) => {
      if (alignment.progress < 1) return;
      unsubscribe();
      calibrationStore.setState({
        alignedAt: new Date().toISOString(),
        alignmentMotionWarn: alignment.hasMotionWarning,
      });
      navigation.reset({ routes: [{ name: 'Panel' }] });
    });
    return unsubscribe;
  }, [startAlignment, flightSession, calibrationStore, navigation]);

  return startAlignment;
}
