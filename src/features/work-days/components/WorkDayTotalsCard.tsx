import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VisitTotals} from '../../../domain/totals/computeVisitTotals';
import {formatDecimal} from '../../../i18n/numberFormats';
import {Metric} from '../../../shared/components/ui/Metric';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {spacing} from '../../../theme';

const TOTAL_NAMES = [
  'inspectedVisitCount',
  'closedVisitCount',
  'refusedVisitCount',
  'inspectedDepositCount',
  'eliminatedDepositCount',
  'treatedDepositCount',
  'recoveredVisitCount',
  'tubeCount',
  'larvicideGrams',
] as const;

interface WorkDayTotalsCardProps {
  totals: VisitTotals;
}

export function WorkDayTotalsCard({totals}: WorkDayTotalsCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <SurfaceCard title={t('workDays.detail.totals')}>
      <View style={styles.grid}>
        {TOTAL_NAMES.map(name => (
          <View key={name} style={styles.cell}>
            <Metric
              label={t(`workDays.totals.${name}`)}
              value={formatDecimal(totals[name], language)}
            />
          </View>
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginRight: -spacing.md},
  // A label that outgrows its column moves the next cell to a new line.
  cell: {minWidth: '33.3%', paddingRight: spacing.xs},
});
