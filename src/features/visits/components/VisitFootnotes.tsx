import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VisitFormSnapshot} from '../../../database/repositories/visitFormRepository';
import {ACTIVITY_ABBREVIATIONS} from '../../../domain/codes';
import {getVisitResult} from '../../../domain/visits/visitMeasures';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {LocationSummary} from '../../../shared/components/location/LocationSummary';
import {AppText} from '../../../shared/components/ui/AppText';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {joinDetails} from '../../../shared/utils/text';
import {colors, spacing} from '../../../theme';

interface VisitFootnotesProps {
  snapshot: VisitFormSnapshot;
}

/** The facts that the form does not edit: the last visit, the work day and a stored location. */
export function VisitFootnotes({snapshot}: VisitFootnotesProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {lastVisit, workDay} = snapshot;
  const location = snapshot.storedVisit ?? snapshot.presetLocation;
  const lastVisitDetails =
    lastVisit &&
    joinDetails([
      `${formatLocalizedDate(lastVisit.date, 'dayMonthYear', language)}, ${lastVisit.entryTime}`,
      t(`terms.visitTypes.${lastVisit.visitType}`),
      t(`terms.visitResults.${getVisitResult(lastVisit)}`),
    ]);
  const workDayDetails = joinDetails([
    formatLocalizedDate(workDay.date, 'dayMonthYear', language),
    workDay.neighbourhood,
    ACTIVITY_ABBREVIATIONS[workDay.activity],
  ]);
  return (
    <View style={styles.footnotes}>
      {location && <LocationSummary location={location} />}
      <AppText variant="caption" color={colors.secondaryText}>
        {lastVisitDetails
          ? t('visits.lastVisit', {details: lastVisitDetails})
          : t('visits.firstVisit')}
      </AppText>
      <AppText variant="caption" color={colors.secondaryText}>
        {t('visits.workDay', {details: workDayDetails})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnotes: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs},
});
