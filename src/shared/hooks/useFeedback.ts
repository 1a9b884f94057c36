import type {BulkTaskState} from '../stores/bulkTaskStore';
import type {DialogState} from '../stores/dialogStore';
import type {ToastState} from '../stores/toastStore';
import {useAppStores} from './useAppStores';

interface Feedback {
  showToast: ToastState['showToast'];
  requestConfirmation: DialogState['requestConfirmation'];
  runBulkTask: BulkTaskState['runBulkTask'];
}

export function useFeedback(): Feedback {
  const {toastStore, dialogStore, bulkTaskStore} = useAppStores();
  return {
    showToast: toastStore.getState().showToast,
    requestConfirmation: dialogStore.getState().requestConfirmation,
    runBulkTask: bulkTaskStore.getState().runBulkTask,
  };
}
