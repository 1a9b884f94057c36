import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {loadPropertyDetail} from '../../../database/repositories/propertyDetailRepository';
import {QueryScreen} from '../../../shared/components/layout/QueryScreen';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {useToday} from '../../../shared/hooks/useToday';
import type {RouteProps} from '../../../shared/navigation/routes';
import {PropertyDetailLayout} from '../components/PropertyDetailLayout';

export function PropertyDetailScreen({route}: RouteProps<'PropertyDetail'>): ReactElement {
  const {t} = useTranslation();
  const {propertyId} = route.params;
  const today = useToday();
  const query = useDatabaseQuery(['propertyDetail', propertyId, today], database =>
    loadPropertyDetail(database, propertyId, today),
  );
  return (
    <QueryScreen title={t('properties.detail.title')} query={query}>
      {detail => <PropertyDetailLayout detail={detail} />}
    </QueryScreen>
  );
}
