import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MergePlan} from '../../../domain/merge/MergePlan';
import {AppText} from '../../../shared/components/ui/AppText';
import {Banner} from '../../../shared/components/ui/Banner';
import {sumBy} from '../../../shared/utils/collections';
import {colors} from '../../../theme';
import {MergeCountTable} from './MergeCountTable';
import {MergeNoticeList} from './MergeNoticeList';

function isAlreadyImported({counts, notices}: MergePlan): boolean {
  const tables = Object.values(counts);
  return (
    notices.length === 0 &&
    sumBy(tables, ({unchangedCount}) => unchangedCount) > 0 &&
    sumBy(tables, ({newCount, updatedCount}) => newCount + updatedCount) === 0
  );
}

interface MergePlanSummaryProps {
  plan: MergePlan;
  hasBackup: boolean;
}

export function MergePlanSummary({plan, hasBackup}: MergePlanSummaryProps): ReactElement {
  const {t} = useTranslation();
  const agentName = plan.settingsToRestore?.agentName;
  return (
    <>
      <MergeCountTable counts={plan.counts} />
      {isAlreadyImported(plan) && (
        <Banner icon="checkmark-circle" tone="success" message={t('fileImport.nothingNew')} />
      )}
      <MergeNoticeList plan={plan} />
      {hasBackup && (
        <AppText variant="detail" color={colors.secondaryText}>
          {agentName ? t('fileImport.settingsRestored', {agentName}) : t('fileImport.settingsKept')}
        </AppText>
      )}
    </>
  );
}
