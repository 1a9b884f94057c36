import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import {useSettings} from '../../../shared/hooks/useSettings';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {joinDetails} from '../../../shared/utils/text';

export function IdentificationSection(): ReactElement {
  const {t} = useTranslation();
  const {agentName, agentCode, municipality, stateCode, defaultCycle} = useSettings();
  const navigation = useAppNavigation();

  function openForm(): void {
    navigation.navigate('Identification');
  }

  return (
    <RowGroup title={t('settings.identification.title')}>
      <ListRow
        icon="person-outline"
        tone="info"
        title={agentName}
        description={joinDetails([t('terms.agent'), agentCode])}
        onPress={openForm}
      />
      <ListRow
        icon="business-outline"
        tone="info"
        title={municipality}
        description={joinDetails([t('terms.municipality'), stateCode])}
        onPress={openForm}
      />
      <ListRow
        icon="sync-outline"
        tone="info"
        title={t('terms.numberedCycle', {cycle: defaultCycle})}
        description={t('settings.identification.defaultCycle')}
        onPress={openForm}
      />
    </RowGroup>
  );
}
