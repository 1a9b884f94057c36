import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OvitrapSummary} from '../../../../domain/ovitraps/ovitrapSummary';
import {VirtualList} from '../../../../shared/components/layout/VirtualList';
import {CenteredMessage} from '../../../../shared/components/ui/CenteredMessage';
import type {OvitrapListState} from '../../hooks/useOvitrapList';
import {OvitrapListRow} from './OvitrapListRow';

interface OvitrapListProps {
  list: OvitrapListState;
  onRecordReading(ovitrap: OvitrapSummary): void;
}

export function OvitrapList({list, onRecordReading}: OvitrapListProps): ReactElement {
  const {t} = useTranslation();
  if (list.filter === 'UNREAD' && list.itemsByFilter.UNREAD.length === 0) {
    return (
      <CenteredMessage
        icon="checkmark-done"
        tone="success"
        title={t('ovitraps.list.allReadTitle')}
        message={t('ovitraps.list.allReadMessage')}
      />
    );
  }
  if (list.visibleItems.length === 0) {
    return (
      <CenteredMessage
        icon="search"
        tone="neutral"
        title={t('ovitraps.list.noResultsTitle')}
        message={t('ovitraps.list.noResultsMessage')}
      />
    );
  }
  return (
    <VirtualList
      // Another filter starts at the top of its own list.
      key={list.filter}
      data={list.visibleItems}
      keyExtractor={ovitrap => ovitrap.id}
      renderItem={({item}) => <OvitrapListRow ovitrap={item} onRecordReading={onRecordReading} />}
    />
  );
}
