import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MergePlan} from '../../../domain/merge/MergePlan';
import {Columns} from '../../../shared/components/layout/Columns';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import type {AsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {isAwaitingBlock, type MergePreview} from '../utils/loadMergePreview';

/** True when every row of the files is invalid. */
function isPlanEmpty({mergedRecords, settingsToRestore}: MergePlan): boolean {
  return !settingsToRestore && Object.values(mergedRecords).every(({size}) => size === 0);
}

interface ImportActionsProps {
  mergePreview: MergePreview | null;
  pickAction: AsyncAction<void>;
  importAction: AsyncAction<MergePlan>;
}

export function ImportActions({
  mergePreview,
  pickAction,
  importAction,
}: ImportActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {files = [], plan} = mergePreview ?? {};
  if (!plan || isPlanEmpty(plan)) {
    return (
      <ActionButton
        icon="folder-open-outline"
        label={t(mergePreview ? 'fileImport.chooseOtherFiles' : 'fileImport.chooseFiles')}
        variant={files.some(isAwaitingBlock) ? 'secondary' : 'primary'}
        isBusy={pickAction.isRunning}
        onPress={pickAction.runAction}
      />
    );
  }
  const hasInvalidRows = files.some(({source}) => source && source.invalidRows.length > 0);
  return (
    <Columns weights={[2, 3]}>
      <ActionButton
        label={t('common.actions.cancel')}
        variant="secondary"
        onPress={navigation.goBack}
      />
      <ActionButton
        label={t(hasInvalidRows ? 'fileImport.importValidRows' : 'fileImport.import')}
        isBusy={importAction.isRunning}
        onPress={() => importAction.runAction(plan)}
      />
    </Columns>
  );
}
