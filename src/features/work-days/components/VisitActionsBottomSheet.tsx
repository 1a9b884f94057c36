import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {formatStreetAddress} from '../../../domain/addresses';
import type {WorkDay} from '../../../domain/records';
import {BottomSheet} from '../../../shared/components/overlay/BottomSheet';
import {PropertyPickerBottomSheet} from '../../../shared/components/records/PropertyPickerBottomSheet';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {useVisitDeletion} from '../../visits';
import type {VisitActions} from '../hooks/useVisitActions';
import {WorkDayPickerBottomSheet} from './WorkDayPickerBottomSheet';

interface VisitActionsBottomSheetProps {
  workDay: WorkDay;
  actions: VisitActions;
}

/** The menu of the selected visit, or the picker that one of its entries opened. */
export function VisitActionsBottomSheet({
  workDay,
  actions: {selection, setSelection, moveVisitTo},
}: VisitActionsBottomSheetProps): ReactElement | null {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {confirmDeletion} = useVisitDeletion();
  if (!selection) {
    return null;
  }
  const {visit, bottomSheet} = selection;

  function closeBottomSheet(): void {
    setSelection(null);
  }

  function closeAndRun(action: () => unknown): void {
    closeBottomSheet();
    action();
  }

  function openWorkDayForm(): void {
    navigate('WorkDayForm', {
      neighbourhood: visit.property.neighbourhood,
      sourceWorkDayId: workDay.id,
      next: {route: 'WorkDayDetail', movedVisitId: visit.id},
    });
  }

  switch (bottomSheet) {
    case 'PROPERTY_PICKER':
      return (
        <PropertyPickerBottomSheet
          workDay={workDay}
          onSelect={property => moveVisitTo(visit, {propertyId: property.id})}
          onClose={closeBottomSheet}
        />
      );
    case 'WORK_DAY_PICKER':
      return (
        <WorkDayPickerBottomSheet
          sourceWorkDay={workDay}
          onSelect={target => closeAndRun(() => moveVisitTo(visit, {workDayId: target.id}))}
          onCreate={() => closeAndRun(openWorkDayForm)}
          onClose={closeBottomSheet}
        />
      );
    case 'MENU':
      return (
        <BottomSheet
          title={formatStreetAddress(visit.property)}
          subtitle={visit.entryTime}
          onClose={closeBottomSheet}
        >
          <ScrollView>
            <ListRow
              icon="create-outline"
              tone="info"
              title={t('workDays.visitActions.edit')}
              onPress={() => closeAndRun(() => navigate('VisitForm', {visitId: visit.id}))}
            />
            <ListRow
              icon="home-outline"
              tone="info"
              title={t('workDays.visitActions.openProperty')}
              onPress={() =>
                closeAndRun(() => navigate('PropertyDetail', {propertyId: visit.propertyId}))
              }
            />
            <ListRow
              icon="calendar-outline"
              title={t('workDays.visitActions.moveToWorkDay')}
              onPress={() => setSelection({visit, bottomSheet: 'WORK_DAY_PICKER'})}
            />
            <ListRow
              icon="swap-horizontal"
              title={t('workDays.visitActions.moveToProperty')}
              onPress={() => setSelection({visit, bottomSheet: 'PROPERTY_PICKER'})}
            />
            <ListRow
              icon="trash-outline"
              tone="danger"
              title={t('visits.deletion.action')}
              onPress={() => closeAndRun(() => confirmDeletion(visit.id))}
            />
          </ScrollView>
        </BottomSheet>
      );
  }
}
