import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportSource, InvalidRow} from '../../../domain/merge/ImportSource';
import {isFutureDated} from '../../../domain/merge/isFutureDated';
import {translateMessage} from '../../../i18n/messages';
import {Banner} from '../../../shared/components/ui/Banner';
import {useServices} from '../../../shared/hooks/useServices';
import {joinDetails} from '../../../shared/utils/text';
import type {DetailText} from '../utils/describeNotice';
import {DetailListBanner} from './DetailListBanner';

interface SourceWarningsProps {
  source: ImportSource;
}

export function SourceWarnings({source}: SourceWarningsProps): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {datedAt, ignoredColumns, invalidRows} = source;

  function describeInvalidRow({lineNumber, columnName, cause}: InvalidRow): DetailText {
    return {
      title: joinDetails([t('fileImport.invalidRows.line', {lineNumber}), columnName]),
      description: translateMessage(t, cause),
    };
  }

  return (
    <>
      {invalidRows.length > 0 && (
        <DetailListBanner
          icon="alert-circle"
          tone="danger"
          message={t('fileImport.invalidRows.message', {count: invalidRows.length})}
          listTitle={t('fileImport.invalidRows.title')}
          items={invalidRows}
          describeItem={describeInvalidRow}
        />
      )}
      {datedAt !== null && isFutureDated(datedAt, clock.getTimestamp()) && (
        <Banner icon="time" tone="warning" message={t('fileImport.file.futureDate')} />
      )}
      {ignoredColumns.length > 0 && (
        <Banner
          icon="eye-off-outline"
          tone="neutral"
          message={t('fileImport.file.ignoredColumns', {
            count: ignoredColumns.length,
            columns: ignoredColumns.join(', '),
          })}
        />
      )}
    </>
  );
}
