import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProductTotals} from '../../../../domain/totals/computeProductTotals';
import {formatDecimal} from '../../../../i18n/numberFormats';
import {ListRow} from '../../../../shared/components/ui/ListRow';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {joinDetails} from '../../../../shared/utils/text';
import {RowsCard} from './RowsCard';

interface ProductUsageCardProps {
  products: ProductTotals;
}

export function ProductUsageCard({products}: ProductUsageCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <RowsCard title={t('dashboard.products.title')} emptyMessage={t('dashboard.products.empty')}>
      {products.larvicides.map(({product, grams, treatedDepositCount}) => (
        <ListRow
          key={product}
          icon="water-outline"
          tone="info"
          title={product ?? t('dashboard.products.unnamedLarvicide')}
          description={joinDetails([
            `${formatDecimal(grams, language)} g`,
            t('dashboard.products.treatedDeposits', {count: treatedDepositCount}),
          ])}
        />
      ))}
      {products.adulticides.map(({product, loads}) => (
        <ListRow
          key={product}
          icon="cloud-outline"
          tone="info"
          title={product ?? t('dashboard.products.unnamedAdulticide')}
          description={t('dashboard.products.loads', {
            count: loads,
            quantity: formatDecimal(loads, language),
          })}
        />
      ))}
    </RowsCard>
  );
}
