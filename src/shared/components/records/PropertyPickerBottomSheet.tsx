import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Property} from '../../../domain/records';
import {BottomSheet} from '../overlay/BottomSheet';
import {PropertyPickerList} from './PropertyPickerList';

interface PropertyPickerBottomSheetProps {
  onSelect(property: Property): void;
  onClose(): void;
}

/** A searchable list of the active properties that closes when one is chosen. */
export function PropertyPickerBottomSheet({
  onSelect,
  onClose,
}: PropertyPickerBottomSheetProps): ReactElement {
  const {t} = useTranslation();

  function selectProperty(property: Property): void {
    onClose();
    onSelect(property);
  }

  return (
    <BottomSheet title={t('properties.picker.title')} isFullHeight onClose={onClose}>
      <PropertyPickerList onSelect={selectProperty} />
    </BottomSheet>
  );
}
