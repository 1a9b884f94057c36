import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollContent} from '../../../shared/components/layout/ScrollContent';
import {Banner} from '../../../shared/components/ui/Banner';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import {SOURCE_APPEARANCES} from './sourceAppearances';

const SOURCE_KINDS = ['BACKUP', 'VISITS', 'PROPERTIES', 'OVITRAP_READINGS'] as const;

export function SupportedFileList(): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollContent>
      <RowGroup title={t('fileImport.supportedFiles')}>
        {SOURCE_KINDS.map(kind => (
          <ListRow
            key={kind}
            {...SOURCE_APPEARANCES[kind]}
            title={t(`fileImport.kinds.${kind}.title`)}
            description={t(`fileImport.kinds.${kind}.description`)}
          />
        ))}
      </RowGroup>
      <Banner icon="eye-outline" tone="info" message={t('fileImport.previewNote')} />
    </ScrollContent>
  );
}
