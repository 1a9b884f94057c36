import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BulletinFilter} from '../../../database/repositories/bulletinListRepository';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {CenteredMessage} from '../../../shared/components/ui/CenteredMessage';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

interface NoBulletinsMessageProps {
  filter: BulletinFilter;
  onClearFilter(): void;
}

export function NoBulletinsMessage({filter, onClearFilter}: NoBulletinsMessageProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (filter.isOutdatedOnly || filter.agentName !== null) {
    return (
      <CenteredMessage
        icon="funnel-outline"
        title={t('bulletins.noMatch.title')}
        message={t('bulletins.noMatch.message')}
      >
        <ActionButton
          label={t('bulletins.noMatch.action')}
          variant="secondary"
          onPress={onClearFilter}
        />
      </CenteredMessage>
    );
  }
  return (
    <CenteredMessage
      icon="document-text-outline"
      title={t('bulletins.empty.title')}
      message={t('bulletins.empty.message')}
    >
      <ActionButton
        label={t('bulletins.empty.action')}
        icon="add"
        onPress={() => navigation.navigate('WorkDayForm', {next: {route: 'WorkDayDetail'}})}
      />
    </CenteredMessage>
  );
}
