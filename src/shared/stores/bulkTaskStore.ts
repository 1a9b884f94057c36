import {createStore, type StoreApi} from 'zustand/vanilla';
import {createProgressReporter, type ProgressReporter} from '../utils/progress';

export interface BulkTaskState {
  task: {title: string; cancelTask(): void} | null;
  completedFraction: number;
  /** Shows a progress dialog while `operation` runs. Rejects with CancellationError on Cancel. */
  runBulkTask<Result>(
    title: string,
    operation: (reportProgress: ProgressReporter) => Promise<Result>,
  ): Promise<Result>;
}

export function createBulkTaskStore(): StoreApi<BulkTaskState> {
  return createStore<BulkTaskState>(set => ({
    task: null,
    completedFraction: 0,
    runBulkTask: async (title, operation) => {
      const controller = new AbortController();
      set({task: {title, cancelTask: () => controller.abort()}, completedFraction: 0});
      try {
        return await operation(
          createProgressReporter(controller.signal, completedFraction => set({completedFraction})),
        );
      } finally {
        set({task: null});
      }
    },
  }));
}
