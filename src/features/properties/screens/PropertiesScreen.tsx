import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryScreen} from '../../../shared/components/layout/QueryScreen';
import {NoPropertiesLayout} from '../components/NoPropertiesLayout';
import {PropertyListLayout} from '../components/PropertyListLayout';
import {usePropertyOverview} from '../hooks/usePropertyOverview';

export function PropertiesScreen(): ReactElement {
  const {t} = useTranslation();
  const {query, ...controls} = usePropertyOverview();
  return (
    <QueryScreen title={t('properties.list.title')} query={query}>
      {overview =>
        overview.hasProperties ? (
          <PropertyListLayout overview={overview} {...controls} />
        ) : (
          <NoPropertiesLayout />
        )
      }
    </QueryScreen>
  );
}
