import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DepositCount} from '../../../../domain/records';
import {formatInteger} from '../../../../i18n/numberFormats';
import {ColumnChart} from '../../../../shared/components/ui/ColumnChart';
import {DepositIcon} from '../../../../shared/components/ui/DepositIcon';
import {SegmentedControl} from '../../../../shared/components/ui/SegmentedControl';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {sumBy} from '../../../../shared/utils/collections';
import {BarFigure} from '../BarFigure';
import {Footnote} from '../Footnote';

/** Seven columns with 5-digit values exceed the card's width, so larger counts render as rows. */
const MAX_COLUMN_VALUE = 9_999;

const MEASURES = ['inspectedCount', 'eliminatedCount'] as const;

interface DepositsCardProps {
  deposits: readonly DepositCount[];
}

export function DepositsCard({deposits}: DepositsCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('inspectedCount');
  const title = t('dashboard.deposits.title');
  const columns = deposits.map(deposit => ({
    key: deposit.category,
    label: deposit.category,
    value: deposit[measure],
    valueText: formatInteger(deposit[measure], language),
  }));
  const maxCount = Math.max(...columns.map(column => column.value));
  return (
    <SurfaceCard title={title}>
      <SegmentedControl
        label={title}
        options={MEASURES.map(value => ({value, label: t(`dashboard.deposits.${value}`)}))}
        value={measure}
        onChange={setMeasure}
      />
      {maxCount <= MAX_COLUMN_VALUE ? (
        <ColumnChart columns={columns} />
      ) : (
        columns.map(({key: category, value, valueText}) => (
          <BarFigure
            key={category}
            icon={<DepositIcon category={category} />}
            title={`${category} ${t(`terms.depositCategories.${category}`)}`}
            valueText={valueText}
            segments={[{value, tone: 'info'}]}
            total={maxCount}
          />
        ))
      )}
      <Footnote>
        {t('dashboard.deposits.total', {count: sumBy(deposits, deposit => deposit[measure])})}
      </Footnote>
    </SurfaceCard>
  );
}
