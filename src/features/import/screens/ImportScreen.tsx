import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScrollView} from '../../../shared/components/form/FormScrollView';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {ImportActions} from '../components/ImportActions';
import {MergePlanSummary} from '../components/MergePlanSummary';
import {PreviewFileCard} from '../components/PreviewFileCard';
import {SupportedFileList} from '../components/SupportedFileList';
import {useFileImport} from '../hooks/useFileImport';

/** Also runs before first-run setup, so nothing here may call useSettings. */
export function ImportScreen(): ReactElement {
  const {t} = useTranslation();
  const {mergePreview, pickAction, importAction, setDefaultBlock} = useFileImport();
  const header = (
    <ScreenHeader
      title={t(mergePreview ? 'fileImport.previewTitle' : 'fileImport.title')}
      actions={
        mergePreview?.plan && (
          <IconButton
            icon="folder-open-outline"
            label={t('fileImport.replaceFiles')}
            onPress={pickAction.runAction}
          />
        )
      }
    />
  );
  const footer = (
    <ImportActions
      mergePreview={mergePreview}
      pickAction={pickAction}
      importAction={importAction}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {mergePreview ? (
        <FormScrollView>
          {mergePreview.files.map((file, fileIndex) => (
            <PreviewFileCard key={fileIndex} file={file} onDefaultBlockSubmit={setDefaultBlock} />
          ))}
          {mergePreview.plan && (
            <MergePlanSummary
              plan={mergePreview.plan}
              hasBackup={mergePreview.files.some(({source}) => source?.kind === 'BACKUP')}
            />
          )}
        </FormScrollView>
      ) : (
        <SupportedFileList />
      )}
    </Screen>
  );
}
