import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BlockProgress} from '../../../domain/properties/coverage';
import {AppText} from '../../../shared/components/ui/AppText';
import {ProgressBar} from '../../../shared/components/ui/ProgressBar';
import {colors, spacing} from '../../../theme';

interface BlockProgressSummaryProps {
  progress: BlockProgress;
}

export function BlockProgressSummary({progress}: BlockProgressSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {block, propertyCount, inspectedCount, pendingCount} = progress;
  const blockName = t('terms.namedBlock', {block});
  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="detail" color={colors.secondaryText}>
          {blockName}
        </AppText>
        <AppText variant="label">
          {t('home.blockProgress', {
            visitedCount: inspectedCount + pendingCount,
            count: propertyCount,
          })}
        </AppText>
      </View>
      <ProgressBar
        label={blockName}
        total={propertyCount}
        segments={[
          {value: inspectedCount, tone: 'success'},
          {value: pendingCount, tone: 'warning'},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.xs},
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
