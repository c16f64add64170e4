import { useEffect, useState } from 'react';
import type { PermissionStatus } from '../services/deviceServices';
import { useRuntime } from './useRuntime';

/** The microphone permission, read again on return from the system's settings. */
export function useMicrophonePermission() {
  const { services, flightSession } = useRuntime();
  const { audioRecorder, system } = services;
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readPermission = () => void audioRecorder.getPermission().then(setPermission);
    readPermission();
    return system.subscribeToForeground(readPermission);
  }, [audioRecorder, system]);

  /** Never prompts in flight, because a system dialog can pause the sensors. */
  const requestPermission = () => {
    if (permission === 'granted' || flightSession.stateStore.getState().attitude.isInFlight) return;
    void audioRecorder.requestPermission().then(setPermission);
  };

  return { permission, requestPermission };
}
