import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useAppStores} from '../../hooks/useAppStores';
import {Columns} from '../layout/Columns';
import {ActionButton} from '../ui/ActionButton';
import {Dialog} from './Dialog';

/** Shows the open `requestConfirmation` call. */
export function ConfirmationDialog(): ReactElement | null {
  const {t} = useTranslation();
  const {request, resolveConfirmation} = useStore(useAppStores().dialogStore);
  if (!request) {
    return null;
  }
  const {confirmLabel, cancelLabel = t('common.actions.cancel'), ...summary} = request;
  return (
    <Dialog {...summary} onDismiss={() => resolveConfirmation(false)}>
      <Columns>
        {cancelLabel !== null && (
          <ActionButton
            label={cancelLabel}
            variant="secondary"
            onPress={() => resolveConfirmation(false)}
          />
        )}
        <ActionButton label={confirmLabel} onPress={() => resolveConfirmation(true)} />
      </Columns>
    </Dialog>
  );
}
