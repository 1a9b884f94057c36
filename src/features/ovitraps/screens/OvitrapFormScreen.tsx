import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getOvitrapWithProperty} from '../../../database/repositories/ovitrapRepository';
import {QueryScreen} from '../../../shared/components/layout/QueryScreen';
import {useSnapshotQuery} from '../../../shared/hooks/useDatabaseQuery';
import type {RouteProps} from '../../../shared/navigation/routes';
import {OvitrapForm} from '../components/form/OvitrapForm';

export function OvitrapFormScreen({route}: RouteProps<'OvitrapForm'>): ReactElement {
  const {t} = useTranslation();
  const ovitrapId = route.params?.ovitrapId;
  const title = ovitrapId ? t('ovitraps.form.editTitle') : t('ovitraps.newOvitrap');
  const query = useSnapshotQuery(async database =>
    ovitrapId ? getOvitrapWithProperty(database, ovitrapId) : null,
  );
  return (
    <QueryScreen title={title} query={query}>
      {ovitrap => <OvitrapForm title={title} ovitrap={ovitrap} />}
    </QueryScreen>
  );
}
