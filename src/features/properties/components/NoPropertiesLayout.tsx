import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {CenteredMessage} from '../../../shared/components/ui/CenteredMessage';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {NewPropertyButton} from './NewPropertyButton';

export function NoPropertiesLayout(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      header={<ScreenHeader title={t('properties.list.title')} actions={<NewPropertyButton />} />}
      footer={
        <>
          <ActionButton
            label={t('properties.list.register')}
            icon="add"
            onPress={() => navigation.navigate('PropertyForm')}
          />
          <ActionButton
            label={t('properties.list.import')}
            variant="secondary"
            onPress={() => navigation.navigate('Import')}
          />
        </>
      }
    >
      <CenteredMessage
        icon="home-outline"
        title={t('properties.empty.NO_PROPERTIES.title')}
        message={t('properties.empty.NO_PROPERTIES.message')}
      />
    </Screen>
  );
}
