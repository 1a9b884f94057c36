import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

export function OpenWorkDayButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionButton
      label={t('properties.bar.openWorkDay')}
      icon="calendar-outline"
      onPress={() => navigation.navigate('WorkDayForm', {next: {route: 'Properties'}})}
    />
  );
}
