import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PropertyFilter} from '../../../domain/properties/propertyList';
import {QueryScreen} from '../../../shared/components/layout/QueryScreen';
import type {RouteProps} from '../../../shared/navigation/routes';
import {NoPropertiesLayout} from '../components/NoPropertiesLayout';
import {PropertyListLayout} from '../components/PropertyListLayout';
import {usePropertyOverview} from '../hooks/usePropertyOverview';

export function PropertiesScreen({route}: RouteProps<'Properties'>): ReactElement {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<PropertyFilter>(route.params?.filter ?? 'ALL');
  const {query, dataVersion} = usePropertyOverview(filter);
  return (
    <QueryScreen title={t('properties.list.title')} query={query}>
      {overview =>
        overview.hasProperties ? (
          <PropertyListLayout
            overview={overview}
            dataVersion={dataVersion}
            filter={filter}
            onFilterChange={setFilter}
          />
        ) : (
          <NoPropertiesLayout />
        )
      }
    </QueryScreen>
  );
}
