import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  NOTICE_KINDS,
  type MergeNotice,
  type MergePlan,
  type NoticeKind,
} from '../../../domain/merge/MergePlan';
import type {IconName} from '../../../shared/components/ui/Icon';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {groupBy} from '../../../shared/utils/collections';
import type {Tone} from '../../../theme';
import {describeNotice} from '../utils/describeNotice';
import {DetailListBanner} from './DetailListBanner';

const NOTICE_APPEARANCES: Record<NoticeKind, {icon: IconName; tone: Tone}> = {
  DELETED: {icon: 'trash', tone: 'warning'},
  KEPT_LOCAL: {icon: 'information-circle', tone: 'info'},
  KEPT_FOR_DEPENDENTS: {icon: 'link', tone: 'info'},
  DIFFERENT_VALUES: {icon: 'swap-horizontal', tone: 'info'},
  RENAMED_CODE: {icon: 'pricetag', tone: 'warning'},
  DUPLICATE_ADDRESS: {icon: 'copy', tone: 'warning'},
};

function groupByKindAndTable(notices: readonly MergeNotice[]): MergeNotice[][] {
  const noticesByKind = groupBy(notices, ({kind}) => kind);
  return NOTICE_KINDS.flatMap(kind => [
    ...groupBy(noticesByKind.get(kind) ?? [], ({tableName}) => tableName).values(),
  ]);
}

interface MergeNoticeListProps {
  plan: MergePlan;
}

export function MergeNoticeList({plan}: MergeNoticeListProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const noticeGroups = useMemo(() => groupByKindAndTable(plan.notices), [plan]);
  return (
    <>
      {noticeGroups.map(notices => {
        const {kind, tableName} = notices[0];
        const count = notices.length;
        const records = t(`fileImport.recordCounts.${tableName}`, {count});
        return (
          <DetailListBanner
            key={`${kind} ${tableName}`}
            {...NOTICE_APPEARANCES[kind]}
            message={t(`fileImport.notices.${kind}.message`, {count, records})}
            listTitle={t(`fileImport.notices.${kind}.title`)}
            items={notices}
            describeItem={notice => describeNotice(notice, plan.mergedRecords, {t, language})}
          />
        );
      })}
    </>
  );
}
