import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {HistoryEntry} from '../../../database/repositories/propertyDetailRepository';
import {ACTIVITY_ABBREVIATIONS} from '../../../domain/codes';
import {
  countInspectedDeposits,
  getVisitResult,
  isVisitPending,
} from '../../../domain/visits/visitMeasures';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {VisitResultPill} from '../../../shared/components/records/VisitResultPill';
import {AppText} from '../../../shared/components/ui/AppText';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {joinDetails} from '../../../shared/utils/text';
import {colors, spacing} from '../../../theme';

interface VisitHistoryCardProps {
  visit: HistoryEntry;
}

export function VisitHistoryCard({visit}: VisitHistoryCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <SurfaceCard
      onPress={() => navigation.navigate('VisitForm', {visitId: visit.id})}
      style={styles.card}
    >
      <InlineStack>
        <AppText variant="bodyMedium" style={styles.date}>
          {joinDetails([
            formatLocalizedDate(visit.date, 'dayMonthYear', language),
            visit.entryTime,
          ])}
        </AppText>
        <VisitResultPill result={getVisitResult(visit)} />
      </InlineStack>
      <AppText variant="detail" color={colors.secondaryText}>
        {joinDetails([
          ACTIVITY_ABBREVIATIONS[visit.activity],
          t('terms.numberedCycle', {cycle: visit.cycle}),
          visit.visitType === 'RECOVERY' && t('terms.visitTypes.RECOVERY'),
          !isVisitPending(visit) &&
            t('properties.detail.depositCount', {count: countInspectedDeposits(visit)}),
        ])}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xxs, marginBottom: spacing.sm, paddingVertical: spacing.md},
  date: {flex: 1},
});
