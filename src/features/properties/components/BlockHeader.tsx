import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getBlockProgress} from '../../../database/repositories/coverageRepository';
import type {Block} from '../../../domain/properties/coverage';
import type {WorkDay} from '../../../domain/records';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {AppText} from '../../../shared/components/ui/AppText';
import {ProgressBar} from '../../../shared/components/ui/ProgressBar';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {colors, spacing} from '../../../theme';

const MIN_PROGRESS_WIDTH = 60;
const NO_PROGRESS = {propertyCount: 0, inspectedCount: 0, pendingCount: 0};

interface BlockHeaderProps extends Block {
  /** Defines the cycle and activity of the progress. */
  workDay: WorkDay | null;
}

/** Reads its own progress, so a search that spans many blocks counts only those on screen. */
export const BlockHeader = memo(
  ({neighbourhood, block, workDay}: BlockHeaderProps): ReactElement => {
    const {t} = useTranslation();
    const query = useDatabaseQuery(['blockProgress', neighbourhood, block, workDay?.id], database =>
      getBlockProgress(database, {neighbourhood, block}, workDay),
    );
    // Placeholder data belongs to the block that this recycled header showed before.
    const {propertyCount, inspectedCount, pendingCount} =
      query.data && !query.isPlaceholderData ? query.data : NO_PROGRESS;
    const counts = {visitedCount: inspectedCount + pendingCount, propertyCount};
    return (
      <InlineStack style={styles.header}>
        <AppText variant="overline" role="heading" style={styles.title}>
          {t('properties.list.blockTitle', {neighbourhood, block})}
        </AppText>
        <View
          aria-hidden={propertyCount === 0}
          style={[styles.progress, propertyCount === 0 && styles.hidden]}
        >
          <AppText variant="caption" color={colors.secondaryText} style={styles.count}>
            {t('properties.list.blockProgress', counts)}
          </AppText>
          <ProgressBar
            label={t('properties.list.blockProgressLabel', {block, ...counts})}
            total={propertyCount}
            segments={[
              {value: inspectedCount, tone: 'success'},
              {value: pendingCount, tone: 'warning'},
            ]}
          />
        </View>
      </InlineStack>
    );
  },
);

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  title: {flex: 1},
  progress: {minWidth: MIN_PROGRESS_WIDTH},
  // Keeps its size, so the list does not shift when the counts arrive.
  hidden: {opacity: 0},
  count: {textAlign: 'right'},
});
