import { useTranslation } from 'react-i18next';
import type { StoreApi } from 'zustand';
import { useRuntime } from './useRuntime';

/** Returns a function that applies `changes` to `store` and shows `message` with Undo. */
export function useUndoableChange<State extends object>(store: StoreApi<State>) {
  const { t } = useTranslation();
  const { toastStore, services } = useRuntime();

  return (changes: Partial<State>, message: string): void => {
    const previousEntries = Object.entries(store.getState()).filter(([key]) => key in changes);
    const previousValues = Object.fromEntries(previousEntries) as Partial<State>;
    store.setState(changes);
    services.haptics.playEffect('impact');
    toastStore.getState().showToast({
      message,
      action: { label: t('trims.undo'), onPress: () => store.setState(previousValues) },
    });
  };
}
