import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MergePlan} from '../../../domain/merge/MergePlan';
import {TABLE_NAMES} from '../../../domain/merge/recordMaps';
import {formatInteger} from '../../../i18n/numberFormats';
import {AppText} from '../../../shared/components/ui/AppText';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {colors, spacing} from '../../../theme';

const COUNT_NAMES = ['newCount', 'updatedCount', 'unchangedCount'] as const;
const COLUMN_WEIGHTS = {tableName: 33, newCount: 19, updatedCount: 27, unchangedCount: 21};

/** With a large system font a cell shrinks, since a wrapped number would be misread. */
const SINGLE_LINE_PROPS = {numberOfLines: 1, adjustsFontSizeToFit: true};

interface MergeCountTableProps {
  counts: MergePlan['counts'];
}

/** Lists the tables that the files hold records of. Deletions have their own banners. */
export function MergeCountTable({counts}: MergeCountTableProps): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  const tableNames = TABLE_NAMES.filter(name => Object.values(counts[name]).some(Boolean));
  if (tableNames.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        <View style={styles.tableName} />
        {COUNT_NAMES.map(countName => (
          <AppText
            key={countName}
            {...SINGLE_LINE_PROPS}
            variant="caption"
            color={colors.secondaryText}
            style={[styles.count, {flex: COLUMN_WEIGHTS[countName]}]}
          >
            {t(`fileImport.counts.${countName}`)}
          </AppText>
        ))}
      </View>
      {tableNames.map(tableName => {
        const table = t(`fileImport.tables.${tableName}`);
        const rowLabel = t('fileImport.counts.rowLabel', {table, ...counts[tableName]});
        return (
          <View key={tableName} accessible aria-label={rowLabel} style={styles.row}>
            <AppText {...SINGLE_LINE_PROPS} variant="label" style={styles.tableName}>
              {table}
            </AppText>
            {COUNT_NAMES.map(countName => {
              const count = counts[tableName][countName];
              const isChange = count > 0 && countName !== 'unchangedCount';
              return (
                <AppText
                  key={countName}
                  {...SINGLE_LINE_PROPS}
                  variant={isChange ? 'bodyStrong' : 'body'}
                  color={isChange ? colors.text : colors.secondaryText}
                  style={[styles.count, {flex: COLUMN_WEIGHTS[countName]}]}
                >
                  {formatInteger(count, language)}
                </AppText>
              );
            })}
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  headerRow: {paddingVertical: spacing.sm},
  tableName: {flex: COLUMN_WEIGHTS.tableName},
  count: {textAlign: 'right', fontVariant: ['tabular-nums']},
});
