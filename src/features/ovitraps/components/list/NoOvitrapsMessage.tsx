import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../shared/components/ui/ActionButton';
import {CenteredMessage} from '../../../../shared/components/ui/CenteredMessage';
import {useAppNavigation} from '../../../../shared/navigation/useAppNavigation';

export function NoOvitrapsMessage(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CenteredMessage
      icon="map-outline"
      tone="success"
      title={t('ovitraps.list.emptyTitle')}
      message={t('ovitraps.list.emptyMessage')}
    >
      <ActionButton
        label={t('ovitraps.list.register')}
        icon="add"
        onPress={() => navigation.navigate('OvitrapForm')}
      />
      <ActionButton
        label={t('ovitraps.files.importReadings')}
        icon="download-outline"
        variant="secondary"
        onPress={() => navigation.navigate('Import')}
      />
    </CenteredMessage>
  );
}
