import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findWorkDaysByIds} from '../../../database/records/workDayRecords';
import {findBulletinStates} from '../../../database/repositories/bulletinRepository';
import {AppText} from '../../../shared/components/ui/AppText';
import {QueryContent} from '../../../shared/components/ui/QueryContent';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {colors} from '../../../theme';
import {usePdfGeneration} from '../hooks/usePdfGeneration';
import {BulletinStatePills} from './BulletinStatePills';
import {GenerateButtons} from './GenerateButtons';

interface WorkDayBulletinsProps {
  workDayId: string;
}

/** A card with the state of a work day's bulletins and the buttons that generate them. */
export function WorkDayBulletins({workDayId}: WorkDayBulletinsProps): ReactElement {
  const {t} = useTranslation();
  const pdfGeneration = usePdfGeneration();
  const query = useDatabaseQuery(['workDayBulletins', workDayId], async database => {
    const [workDay] = await findWorkDaysByIds(database, [workDayId]);
    return {workDay, states: await findBulletinStates(database, [workDayId])};
  });
  return (
    <SurfaceCard title={t('bulletins.cardTitle')}>
      <QueryContent query={query}>
        {({workDay, states}) => (
          <>
            <BulletinStatePills activity={workDay.activity} states={states} />
            {states.some(state => state.isOutdated) && (
              <AppText variant="detail" color={colors.secondaryText}>
                {t('bulletins.outdatedHint')}
              </AppText>
            )}
            <GenerateButtons workDay={workDay} pdfGeneration={pdfGeneration} />
          </>
        )}
      </QueryContent>
    </SurfaceCard>
  );
}
