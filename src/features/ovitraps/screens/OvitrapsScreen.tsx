import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../shared/components/layout/Screen';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {QueryContent} from '../../../shared/components/ui/QueryContent';
import {NoOvitrapsMessage} from '../components/list/NoOvitrapsMessage';
import {OvitrapList} from '../components/list/OvitrapList';
import {HeatMap} from '../components/map/HeatMap';
import {HeatMapFooter} from '../components/map/HeatMapFooter';
import {OvitrapsHeader} from '../components/OvitrapsHeader';
import {ReadingBottomSheet} from '../components/reading/ReadingBottomSheet';
import {useOvitrapsScreen} from '../hooks/useOvitrapsScreen';

export function OvitrapsScreen(): ReactElement {
  const {t} = useTranslation();
  const state = useOvitrapsScreen();
  const {view, list, heatMap, ovitrapToRead, setOvitrapToRead} = state;

  /** Also retries `heatMap.query`, which supplies the indices in the header. */
  function refetchQueries(): void {
    list.query.refetch();
    heatMap.query.refetch();
  }

  function renderListFooter(): ReactNode {
    const unreadOvitrap = list.visibleItems.find(ovitrap => ovitrap.isUnread);
    return (
      unreadOvitrap && (
        <ActionButton
          label={t('ovitraps.list.recordReadings')}
          icon="create-outline"
          onPress={() => setOvitrapToRead(unreadOvitrap)}
        />
      )
    );
  }

  function renderMapFooter(): ReactNode {
    const map = heatMap.query.data;
    return map?.points.length ? (
      <HeatMapFooter map={map} selection={heatMap.selection} onRecordReading={setOvitrapToRead} />
    ) : null;
  }

  return (
    <Screen
      header={<OvitrapsHeader state={state} />}
      footer={view === 'LIST' ? renderListFooter() : renderMapFooter()}
    >
      {view === 'LIST' ? (
        <QueryContent
          query={{data: list.query.data, error: list.query.error, refetch: refetchQueries}}
        >
          {ovitraps =>
            ovitraps.length === 0 ? (
              <NoOvitrapsMessage />
            ) : (
              <OvitrapList list={list} onRecordReading={setOvitrapToRead} />
            )
          }
        </QueryContent>
      ) : (
        <QueryContent query={heatMap.query}>
          {({points}) => <HeatMap points={points} heatMap={heatMap} />}
        </QueryContent>
      )}
      {ovitrapToRead && (
        <ReadingBottomSheet ovitrap={ovitrapToRead} onClose={() => setOvitrapToRead(null)} />
      )}
    </Screen>
  );
}
