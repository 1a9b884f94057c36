import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PositiveProperty} from '../../../../domain/indicators/breakdowns';
import type {VisitFilter} from '../../../../domain/indicators/VisitFilter';
import {ActionButton} from '../../../../shared/components/ui/ActionButton';
import {useAppNavigation} from '../../../../shared/navigation/useAppNavigation';
import {getPositivePropertyKey, PositivePropertyRow} from '../PositivePropertyRow';
import {RowsCard} from './RowsCard';

interface PositivePropertiesCardProps {
  recentProperties: readonly PositiveProperty[];
  totalCount: number;
  filter: VisitFilter;
}

export function PositivePropertiesCard({
  recentProperties,
  totalCount,
  filter,
}: PositivePropertiesCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowsCard
      title={t('dashboard.counts.positivePropertyCount')}
      emptyMessage={t('dashboard.positives.emptyMessage')}
      footer={
        totalCount > recentProperties.length && (
          <ActionButton
            variant="secondary"
            label={t('dashboard.positives.seeAll', {totalCount})}
            onPress={() => navigation.navigate('PositiveProperties', {filter})}
          />
        )
      }
    >
      {recentProperties.map(item => (
        <PositivePropertyRow key={getPositivePropertyKey(item)} positiveProperty={item} />
      ))}
    </RowsCard>
  );
}
