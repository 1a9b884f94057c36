import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PropertyFilter} from '../../../domain/properties/propertyList';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {CenteredMessage} from '../../../shared/components/ui/CenteredMessage';
import type {IconName} from '../../../shared/components/ui/Icon';
import type {Tone} from '../../../theme';
import {RegisterAddressButton} from './RegisterAddressButton';

const APPEARANCES: Record<PropertyFilter, {icon: IconName; tone: Tone}> = {
  ALL: {icon: 'home-outline', tone: 'info'},
  TO_VISIT: {icon: 'checkmark-done', tone: 'success'},
  TO_RECOVER: {icon: 'lock-open-outline', tone: 'success'},
  POSITIVE: {icon: 'flask-outline', tone: 'lab'},
  DEACTIVATED: {icon: 'eye-off-outline', tone: 'info'},
};

interface EmptyListMessageProps {
  searchText: string;
  filter: PropertyFilter;
  onShowAll(): void;
}

export function EmptyListMessage({
  searchText,
  filter,
  onShowAll,
}: EmptyListMessageProps): ReactElement {
  const {t} = useTranslation();
  if (searchText === '') {
    return (
      <CenteredMessage
        {...APPEARANCES[filter]}
        title={t(`properties.empty.${filter}.title`)}
        message={t(`properties.empty.${filter}.message`)}
      />
    );
  }
  return (
    <CenteredMessage
      icon="search"
      title={t('properties.empty.NO_MATCH.title')}
      message={t('properties.empty.NO_MATCH.message', {searchText})}
    >
      {filter === 'ALL' ? (
        <RegisterAddressButton searchText={searchText} variant="primary" />
      ) : (
        <ActionButton label={t('properties.list.searchAll')} onPress={onShowAll} />
      )}
    </CenteredMessage>
  );
}
