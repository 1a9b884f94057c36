import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {loadWorkDayDetail} from '../../../database/repositories/workDayDetailRepository';
import {parseSearchedAddress} from '../../../domain/properties/searchText';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {QueryScreen} from '../../../shared/components/layout/QueryScreen';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {PropertyPickerBottomSheet} from '../../../shared/components/records/PropertyPickerBottomSheet';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import type {RouteProps} from '../../../shared/navigation/routes';
import {WorkDayVisitList} from '../components/WorkDayVisitList';

export function WorkDayDetailScreen({
  navigation,
  route,
}: RouteProps<'WorkDayDetail'>): ReactElement {
  const {t} = useTranslation();
  const {workDayId} = route.params;
  const language = useLanguage();
  const [isPickingProperty, setIsPickingProperty] = useState(false);
  const query = useDatabaseQuery(['workDayDetail', workDayId], database =>
    loadWorkDayDetail(database, workDayId),
  );

  function openPropertyForm(searchText: string): void {
    setIsPickingProperty(false);
    navigation.navigate('PropertyForm', {workDayId, prefill: parseSearchedAddress(searchText)});
  }

  return (
    <QueryScreen title={t('workDays.title')} query={query}>
      {detail => (
        <Screen
          header={
            <ScreenHeader
              title={detail.workDay.neighbourhood}
              subtitle={formatLocalizedDate(detail.workDay.date, 'longWeekday', language)}
              actions={
                <IconButton
                  icon="create-outline"
                  label={t('workDays.form.editTitle')}
                  onPress={() => navigation.navigate('WorkDayForm', {workDayId})}
                />
              }
            />
          }
          footer={
            <ActionButton
              label={t('workDays.detail.addVisit')}
              icon="add"
              onPress={() => setIsPickingProperty(true)}
            />
          }
        >
          <WorkDayVisitList detail={detail} />
          {isPickingProperty && (
            <PropertyPickerBottomSheet
              workDay={detail.workDay}
              onSelect={({id}) => navigation.navigate('VisitForm', {workDayId, propertyId: id})}
              onRegister={openPropertyForm}
              onClose={() => setIsPickingProperty(false)}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
