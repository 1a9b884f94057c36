import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Property, WorkDay} from '../../../domain/records';
import {BottomSheet} from '../overlay/BottomSheet';
import {PropertyPickerList} from './PropertyPickerList';

interface PropertyPickerBottomSheetProps {
  /** Its neighbourhood is listed first. Defaults to the agent's latest work day. */
  workDay?: WorkDay;
  onSelect(property: Property): void;
  /** Adds a button that registers a property. */
  onRegister?(searchText: string): void;
  onClose(): void;
}

/** A searchable list of the active properties that closes when one is chosen. */
export function PropertyPickerBottomSheet({
  workDay,
  onSelect,
  onRegister,
  onClose,
}: PropertyPickerBottomSheetProps): ReactElement {
  const {t} = useTranslation();

  function selectProperty(property: Property): void {
    onClose();
    onSelect(property);
  }

  return (
    <BottomSheet title={t('properties.picker.title')} isFullHeight onClose={onClose}>
      <PropertyPickerList workDay={workDay} onSelect={selectProperty} onRegister={onRegister} />
    </BottomSheet>
  );
}
