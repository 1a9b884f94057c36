import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

export function NewPropertyButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="add"
      label={t('properties.form.newTitle')}
      onPress={() => navigation.navigate('PropertyForm')}
    />
  );
}
