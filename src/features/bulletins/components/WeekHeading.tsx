import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BulletinWeek} from '../../../database/repositories/bulletinListRepository';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {AppText} from '../../../shared/components/ui/AppText';
import {Chip} from '../../../shared/components/ui/Chip';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {sumBy} from '../../../shared/utils/collections';
import {joinDetails} from '../../../shared/utils/text';
import {colors} from '../../../theme';
import type {PdfRequest} from '../utils/preparePdf';

interface WeekHeadingProps {
  week: BulletinWeek;
  /** A week of another epidemiological year shows its year. */
  currentYear: number;
  activeRequest: PdfRequest | null;
  onSummaryPress(): void;
}

export function WeekHeading({
  week,
  currentYear,
  activeRequest,
  onSummaryPress,
}: WeekHeadingProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {year, weekNumber, startDate, endDate} = week;
  const visitCount = sumBy(week.workloads, workload => workload.visitCount);
  const isBusy = activeRequest?.kind === 'FAD07' && activeRequest.week.startDate === startDate;
  const isWithinMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const dateRange = t('common.dateRange', {
    startDate: formatLocalizedDate(startDate, isWithinMonth ? 'day' : 'dayMonth', language),
    endDate: formatLocalizedDate(endDate, 'dayMonth', language),
  });
  return (
    <InlineStack>
      <View style={styles.texts}>
        <AppText variant="overline" role="heading">
          {joinDetails([t('terms.numberedWeek', {weekNumber}), year !== currentYear && `${year}`])}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {joinDetails([dateRange, t('terms.visitCount', {count: visitCount})])}
        </AppText>
      </View>
      {visitCount > 0 && (
        <Chip
          label={t(isBusy ? 'bulletins.weeklySummary.busy' : 'bulletins.weeklySummary.title')}
          accessibilityLabel={isBusy ? undefined : t('bulletins.weeklySummary.label', {weekNumber})}
          icon={isBusy ? 'hourglass-outline' : undefined}
          isDisabled={activeRequest !== null && !isBusy}
          onPress={onSummaryPress}
        />
      )}
    </InlineStack>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1},
});
