import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {loadVisitFormSnapshot} from '../../../database/repositories/visitFormRepository';
import {QueryScreen} from '../../../shared/components/layout/QueryScreen';
import {useSnapshotQuery} from '../../../shared/hooks/useDatabaseQuery';
import {useServices} from '../../../shared/hooks/useServices';
import type {RouteProps} from '../../../shared/navigation/routes';
import {VisitForm} from '../components/VisitForm';

export function VisitFormScreen({route}: RouteProps<'VisitForm'>): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const query = useSnapshotQuery(database =>
    loadVisitFormSnapshot(database, route.params, clock.getTimestamp()),
  );
  return (
    <QueryScreen title={t('visits.title')} query={query}>
      {snapshot => <VisitForm snapshot={snapshot} />}
    </QueryScreen>
  );
}
