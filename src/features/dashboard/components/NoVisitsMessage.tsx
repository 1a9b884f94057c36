import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {CenteredMessage} from '../../../shared/components/ui/CenteredMessage';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

interface NoVisitsMessageProps {
  isFiltered: boolean;
  onClearFilter(): void;
}

export function NoVisitsMessage({isFiltered, onClearFilter}: NoVisitsMessageProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (isFiltered) {
    return (
      <CenteredMessage
        icon="funnel-outline"
        title={t('dashboard.noResults.title')}
        message={t('dashboard.noResults.message')}
      >
        <ActionButton
          variant="secondary"
          label={t('dashboard.noResults.clearFilters')}
          onPress={onClearFilter}
        />
      </CenteredMessage>
    );
  }
  return (
    <CenteredMessage
      icon="stats-chart-outline"
      title={t('dashboard.empty.title')}
      message={t('dashboard.empty.message')}
    >
      <ActionButton
        variant="secondary"
        icon="download-outline"
        label={t('dashboard.empty.importFiles')}
        onPress={() => navigation.navigate('Import')}
      />
    </CenteredMessage>
  );
}
