import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Tone} from '../../theme';
import type {IconName} from '../components/ui/Icon';

interface ConfirmationRequest {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null shows the confirm button alone. */
  cancelLabel?: string | null;
}

export interface DialogState {
  request: ConfirmationRequest | null;
  /** Resolves false when the user cancels or presses back, or another request replaces this one. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  resolveConfirmation(isConfirmed: boolean): void;
}

export function createDialogStore(): StoreApi<DialogState> {
  let resolveAnswer: ((isConfirmed: boolean) => void) | undefined;
  return createStore<DialogState>(set => ({
    request: null,
    requestConfirmation: request =>
      new Promise(resolve => {
        resolveAnswer?.(false);
        resolveAnswer = resolve;
        set({request});
      }),
    resolveConfirmation: isConfirmed => {
      set({request: null});
      resolveAnswer?.(isConfirmed);
    },
  }));
}
