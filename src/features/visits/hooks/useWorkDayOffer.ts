import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {VisitFormSnapshot} from '../../../database/repositories/visitFormRepository';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {normalizeText} from '../../../shared/utils/text';

/**
 * Offers a work day in the property's neighbourhood, once per work day and neighbourhood. The query
 * cache holds the answer until a saved visit there makes `isNeighbourhoodCovered` true.
 */
export function useWorkDayOffer(snapshot: VisitFormSnapshot): {isOfferOpen: boolean} {
  const {property, workDay} = snapshot;
  const {neighbourhood} = property;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {requestConfirmation} = useFeedback();

  async function offerWorkDay(): Promise<boolean> {
    const isAccepted = await requestConfirmation({
      icon: 'map-outline',
      tone: 'info',
      title: t('visits.workDayOffer.title', {neighbourhood}),
      message: t('visits.workDayOffer.message', {workDayNeighbourhood: workDay.neighbourhood}),
      confirmLabel: t('visits.workDayOffer.confirm'),
      cancelLabel: t('common.actions.notNow'),
    });
    if (isAccepted) {
      const next = {route: 'VisitForm', propertyId: property.id} as const;
      navigation.replace('WorkDayForm', {neighbourhood, next});
    }
    return isAccepted;
  }

  const query = useQuery({
    queryKey: ['workDayOffer', workDay.id, normalizeText(neighbourhood)],
    queryFn: offerWorkDay,
    enabled: snapshot.isNewVisitToday && !snapshot.isResumed && !snapshot.isNeighbourhoodCovered,
    staleTime: 'static',
    gcTime: Infinity,
  });
  return {isOfferOpen: query.isLoading};
}
