import { useEffect, useState } from 'react';
import type { LocationAccess } from '../services/deviceServices';
import { useFlightState, useServices } from './useRuntime';

/** The app's location access, read again when GPS comes or goes and on return to the app. */
export function useLocationAccess(): LocationAccess | null {
  const { location, system } = useServices();
  const gpsStatus = useFlightState((state) => state.gps.status);
  const [access, setAccess] = useState<LocationAccess | null>(null);

  useEffect(() => {
    const readAccess = () => void location.getAccess().then(setAccess);
    readAccess();
    return system.subscribeToForeground(readAccess);
  }, [location, system, gpsStatus]);

  return access;
}
