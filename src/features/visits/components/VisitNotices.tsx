import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitFormSnapshot} from '../../../database/repositories/visitFormRepository';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {Banner} from '../../../shared/components/ui/Banner';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useToday} from '../../../shared/hooks/useToday';

interface VisitNoticesProps {
  snapshot: VisitFormSnapshot;
}

export function VisitNotices({snapshot}: VisitNoticesProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const {storedVisit, property, workDay, isResumed} = snapshot;
  return (
    <>
      {isResumed && (
        <Banner icon="create-outline" tone="info" message={t('visits.notices.resumed')} />
      )}
      {storedVisit === null && workDay.date !== today && (
        <Banner
          icon="calendar-outline"
          tone="info"
          message={t('visits.notices.otherDay', {
            date: formatLocalizedDate(workDay.date, 'numeric', language),
          })}
        />
      )}
      {workDay.activity === 'LIRAA' && property.type === 'PE' && (
        <Banner icon="warning" tone="warning" message={t('visits.notices.strategicPoint')} />
      )}
    </>
  );
}
