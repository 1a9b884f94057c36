import {createStore, type StoreApi} from 'zustand/vanilla';

interface Toast {
  /** A toast replaces only the previous one of its kind, so a success never hides a warning. */
  kind: 'success' | 'warning';
  message: string;
  action?: {label: string; onPress(): void};
}

export interface VisibleToast extends Toast {
  id: number;
}

export interface ToastState {
  toasts: VisibleToast[];
  showToast(toast: Toast): void;
  dismissToast(id: number): void;
}

export function createToastStore(): StoreApi<ToastState> {
  let nextId = 0;
  return createStore<ToastState>(set => ({
    toasts: [],
    showToast: toast =>
      set(({toasts}) => ({
        toasts: [...toasts.filter(({kind}) => kind !== toast.kind), {...toast, id: nextId++}],
      })),
    dismissToast: id => set(({toasts}) => ({toasts: toasts.filter(toast => toast.id !== id)})),
  }));
}
