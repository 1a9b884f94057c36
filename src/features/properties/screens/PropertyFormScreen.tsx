import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {loadPropertyForm} from '../../../database/repositories/propertyFormRepository';
import {QueryScreen} from '../../../shared/components/layout/QueryScreen';
import {useSnapshotQuery} from '../../../shared/hooks/useDatabaseQuery';
import {useServices} from '../../../shared/hooks/useServices';
import type {RouteProps} from '../../../shared/navigation/routes';
import {PropertyFormLayout} from '../components/PropertyFormLayout';

export function PropertyFormScreen({route}: RouteProps<'PropertyForm'>): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const target = route.params ?? {};
  const title = t(target.propertyId ? 'properties.form.editTitle' : 'properties.form.newTitle');
  const query = useSnapshotQuery(database =>
    loadPropertyForm(database, target, clock.getTimestamp()),
  );
  return (
    <QueryScreen title={title} query={query}>
      {data => <PropertyFormLayout title={title} data={data} />}
    </QueryScreen>
  );
}
