import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatStreetAddress} from '../../../domain/addresses';
import type {PositiveProperty} from '../../../domain/indicators/breakdowns';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {PROPERTY_TYPE_ICONS} from '../../../shared/components/records/propertyTypeIcons';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {joinDetails} from '../../../shared/utils/text';

interface PositivePropertyRowProps {
  positiveProperty: PositiveProperty;
}

export function getPositivePropertyKey({property, cycleYear, cycle}: PositiveProperty): string {
  return `${property.id}/${cycleYear}/${cycle}`;
}

export function PositivePropertyRow({positiveProperty}: PositivePropertyRowProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const {property, date, agentName, positiveDepositCount, depositCategories} = positiveProperty;
  const descriptionLines = [
    [property.neighbourhood, t('terms.namedBlock', {block: property.block})],
    [formatLocalizedDate(date, 'dayMonthYear', language), agentName],
    [t('dashboard.positiveDeposits', {count: positiveDepositCount}), depositCategories.join(', ')],
  ];
  return (
    <ListRow
      icon={PROPERTY_TYPE_ICONS[property.type]}
      tone="danger"
      title={formatStreetAddress(property)}
      description={descriptionLines.map(joinDetails).join('\n')}
      onPress={() => navigation.navigate('PropertyDetail', {propertyId: property.id})}
    />
  );
}
