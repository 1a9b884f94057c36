import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppStores} from '../../hooks/useAppStores';
import {ActionButton} from '../ui/ActionButton';
import {ProgressBar} from '../ui/ProgressBar';
import {Dialog} from './Dialog';

/** Shows the progress of the running `runBulkTask` call. */
export function BulkTaskDialog(): ReactElement | null {
  const {t} = useTranslation();
  const {task, completedFraction} = useStore(useAppStores().bulkTaskStore);
  if (!task) {
    return null;
  }
  return (
    <Dialog
      icon="hourglass-outline"
      tone="info"
      title={task.title}
      message={`${Math.round(completedFraction * 100)}%`}
      onDismiss={task.cancelTask}
    >
      <ProgressBar
        label={task.title}
        segments={[{value: completedFraction, tone: 'info'}]}
        total={1}
      />
      <ActionButton
        label={t('common.actions.cancel')}
        variant="secondary"
        onPress={task.cancelTask}
      />
    </Dialog>
  );
}
