import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {parseSearchedAddress} from '../../../domain/properties/searchText';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

interface RegisterAddressButtonProps {
  searchText: string;
  variant: 'primary' | 'secondary';
}

export function RegisterAddressButton({
  searchText,
  variant,
}: RegisterAddressButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionButton
      label={t('properties.list.registerAddress')}
      icon="add"
      variant={variant}
      onPress={() =>
        navigation.navigate('PropertyForm', {prefill: parseSearchedAddress(searchText)})
      }
    />
  );
}
