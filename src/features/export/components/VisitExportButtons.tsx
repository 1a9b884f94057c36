import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitFilter} from '../../../domain/indicators/VisitFilter';
import {Columns} from '../../../shared/components/layout/Columns';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {useSpreadsheetExport} from '../hooks/useSpreadsheetExport';
import {exportCsv, exportXlsx} from '../utils/exportVisits';

interface VisitExportButtonsProps {
  filter: VisitFilter;
}

export function VisitExportButtons({filter}: VisitExportButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {runAction} = useSpreadsheetExport('visits', (context, format) =>
    format === 'csv' ? exportCsv(context, filter) : exportXlsx(context, filter),
  );
  return (
    <Columns>
      <ActionButton
        variant="secondary"
        label={t('fileExport.exportCsv')}
        onPress={() => runAction('csv')}
      />
      <ActionButton label={t('fileExport.exportXlsx')} onPress={() => runAction('xlsx')} />
    </Columns>
  );
}
