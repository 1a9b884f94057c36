import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../../shared/components/layout/Columns';
import {Dialog} from '../../../shared/components/overlay/Dialog';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import {useSettings} from '../../../shared/hooks/useSettings';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {BackupOffer} from '../../data-deletion';

/** The Settings rows that set, change and remove the PIN. */
export function AppLockSection(): ReactElement {
  const {t} = useTranslation();
  const {pinHash} = useSettings();
  const navigation = useAppNavigation();
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  function closeWarning(): void {
    setIsWarningOpen(false);
  }

  function startPinSetup(): void {
    closeWarning();
    navigation.navigate('PinSetup', {action: 'SET'});
  }

  if (pinHash) {
    return (
      <RowGroup title={t('appLock.title')}>
        <ListRow
          icon="lock-closed-outline"
          tone="success"
          title={t('appLock.actions.CHANGE')}
          description={t('appLock.enabledDescription')}
          onPress={() => navigation.navigate('PinSetup', {action: 'CHANGE'})}
        />
        <ListRow
          icon="lock-open-outline"
          title={t('appLock.actions.REMOVE')}
          onPress={() => navigation.navigate('PinSetup', {action: 'REMOVE'})}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup title={t('appLock.title')}>
        <ListRow
          icon="lock-closed-outline"
          tone="warning"
          title={t('appLock.actions.SET')}
          description={t('appLock.disabledDescription')}
          onPress={() => setIsWarningOpen(true)}
        />
      </RowGroup>
      {isWarningOpen && (
        <Dialog
          icon="key-outline"
          tone="warning"
          title={t('appLock.warning.title')}
          message={t('appLock.warning.message')}
          onDismiss={closeWarning}
        >
          <BackupOffer />
          <Columns>
            <ActionButton
              label={t('common.actions.cancel')}
              variant="secondary"
              onPress={closeWarning}
            />
            <ActionButton label={t('common.actions.continue')} onPress={startPinSetup} />
          </Columns>
        </Dialog>
      )}
    </>
  );
}
