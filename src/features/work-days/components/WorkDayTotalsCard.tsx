import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VisitTotals} from '../../../domain/totals/computeVisitTotals';
import {formatDecimal} from '../../../i18n/numberFormats';
import {Metric} from '../../../shared/components/ui/Metric';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {spacing} from '../../../theme';

const TOTAL_COLUMNS = [
  ['inspectedVisitCount', 'inspectedDepositCount', 'recoveredVisitCount'],
  ['closedVisitCount', 'eliminatedDepositCount', 'tubeCount'],
  ['refusedVisitCount', 'treatedDepositCount', 'larvicideGrams'],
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
        {TOTAL_COLUMNS.map(names => (
          <View key={names[0]} style={styles.column}>
            {names.map(name => (
              <Metric
                key={name}
                label={t(`workDays.totals.${name}`, {count: totals[name]})}
                value={formatDecimal(totals[name], language)}
              />
            ))}
          </View>
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  column: {flexGrow: 1, gap: spacing.sm},
});
