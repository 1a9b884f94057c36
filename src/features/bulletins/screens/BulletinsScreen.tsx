import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {QueryContent} from '../../../shared/components/ui/QueryContent';
import {BulletinDayList} from '../components/BulletinDayList';
import {BulletinFilterChips} from '../components/BulletinFilterChips';
import {NoBulletinsMessage} from '../components/NoBulletinsMessage';
import {WeeklySummaryBottomSheet} from '../components/WeeklySummaryBottomSheet';
import {useBulletinList} from '../hooks/useBulletinList';

export function BulletinsScreen(): ReactElement {
  const {t} = useTranslation();
  const list = useBulletinList();
  const header = (
    <ScreenHeader title={t('bulletins.title')}>
      {(list.hasAgentFilter || list.hasOutdatedFilter) && <BulletinFilterChips list={list} />}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <QueryContent query={list.query}>
        {days =>
          days.length === 0 ? (
            <NoBulletinsMessage
              hasWorkDays={list.agentNames.length > 0}
              onClearFilter={list.clearFilter}
            />
          ) : (
            <BulletinDayList days={days} list={list} />
          )
        }
      </QueryContent>
      {list.summaryWeek && (
        <WeeklySummaryBottomSheet
          week={list.summaryWeek}
          onSelect={list.pdfGeneration.generatePdf}
          onClose={list.closeAgentChoice}
        />
      )}
    </Screen>
  );
}
