import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DepositCount} from '../../../../domain/records';
import {formatInteger} from '../../../../i18n/numberFormats';
import {ColumnChart} from '../../../../shared/components/ui/ColumnChart';
import {SegmentedControl} from '../../../../shared/components/ui/SegmentedControl';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {sumBy} from '../../../../shared/utils/collections';
import {Footnote} from '../Footnote';

const MEASURES = ['inspectedCount', 'eliminatedCount'] as const;

interface DepositsCardProps {
  deposits: readonly DepositCount[];
}

export function DepositsCard({deposits}: DepositsCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('inspectedCount');
  const title = t('dashboard.deposits.title');
  return (
    <SurfaceCard title={title}>
      <SegmentedControl
        label={title}
        options={MEASURES.map(value => ({value, label: t(`dashboard.deposits.${value}`)}))}
        value={measure}
        onChange={setMeasure}
      />
      <ColumnChart
        columns={deposits.map(deposit => ({
          key: deposit.category,
          label: deposit.category,
          value: deposit[measure],
          valueText: formatInteger(deposit[measure], language),
        }))}
      />
      <Footnote>
        {t('dashboard.deposits.total', {count: sumBy(deposits, deposit => deposit[measure])})}
      </Footnote>
    </SurfaceCard>
  );
}
