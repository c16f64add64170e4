import { createStore } from 'zustand/vanilla';

export interface ToastContent {
  readonly message: string;
  readonly isCaution?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export interface ToastState {
  readonly toast: ToastContent | null;
  showToast(toast: ToastContent): void;
  dismissToast(): void;
}

export function createToastStore() {
  return createStore<ToastState>()((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    dismissToast: () => set({ toast: null }),
  }));
}
