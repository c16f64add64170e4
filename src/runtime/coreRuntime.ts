import { i18n } from '../i18n';
import type { AppServices } from '../services/appServices';
import { createCalibrationStore } from '../stores/calibrationStore';
import { createSettingsStore } from '../stores/settingsStore';
import { createToastStore } from '../stores/toastStore';
import { FlightSession } from './FlightSession';

/** The services, stores and flight session that every feature builds on. */
export type CoreRuntime = ReturnType<typeof createCoreRuntime>;

export function createCoreRuntime(services: AppServices) {
  const toastStore = createToastStore();
  const persistence = {
    storage: services.keyValueStorage,
    onWriteError: () => {
      toastStore.getState().showToast({ message: i18n.t('common.saveFailed'), isCaution: true });
    },
  };
  return {
    services,
    toastStore,
    persistence,
    settingsStore: createSettingsStore(persistence),
    calibrationStore: createCalibrationStore(persistence),
    flightSession: new FlightSession(services),
  };
}
