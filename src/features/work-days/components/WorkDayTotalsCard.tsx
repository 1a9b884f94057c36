import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VisitTotals} from '../../../domain/totals/computeVisitTotals';
import {formatDecimal} from '../../../i18n/numberFormats';
import {Metric} from '../../../shared/components/ui/Metric';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {spacing} from '../../../theme';

const TOTAL_ROWS = [
  ['inspectedVisitCount', 'closedVisitCount', 'refusedVisitCount'],
  ['inspectedDepositCount', 'eliminatedDepositCount', 'treatedDepositCount'],
  ['recoveredVisitCount', 'tubeCount', 'larvicideGrams'],
] as const;

interface WorkDayTotalsCardProps {
  totals: VisitTotals;
}

export function WorkDayTotalsCard({totals}: WorkDayTotalsCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <SurfaceCard title={t('workDays.detail.totals')}>
      {TOTAL_ROWS.map(names => (
        <View key={names[0]} style={styles.row}>
          {names.map(name => (
            <View key={name} style={styles.cell}>
              <Metric
                label={t(`workDays.totals.${name}`, {count: totals[name]})}
                value={formatDecimal(totals[name], language)}
              />
            </View>
          ))}
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs},
  cell: {minWidth: '29%'},
});
