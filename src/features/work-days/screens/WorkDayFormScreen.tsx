import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {loadWorkDayForm} from '../../../database/repositories/workDayFormRepository';
import {toLocalDate} from '../../../domain/dates';
import {QueryScreen} from '../../../shared/components/layout/QueryScreen';
import {useSnapshotQuery} from '../../../shared/hooks/useDatabaseQuery';
import {useServices} from '../../../shared/hooks/useServices';
import type {RouteProps} from '../../../shared/navigation/routes';
import {EditWorkDayForm} from '../components/EditWorkDayForm';
import {NewWorkDayForm} from '../components/NewWorkDayForm';

export function WorkDayFormScreen({route: {params}}: RouteProps<'WorkDayForm'>): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const query = useSnapshotQuery(database =>
    loadWorkDayForm(database, params, toLocalDate(clock.getTimestamp())),
  );
  return (
    <QueryScreen title={t('workDays.title')} query={query}>
      {formData =>
        'workDayId' in params ? (
          <EditWorkDayForm formData={formData} workDayId={params.workDayId} />
        ) : (
          <NewWorkDayForm formData={formData} destination={params.next} />
        )
      }
    </QueryScreen>
  );
}
