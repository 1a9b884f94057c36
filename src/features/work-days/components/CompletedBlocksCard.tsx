import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {setBlockCompletion} from '../../../database/repositories/workDayRepository';
import type {WorkDay} from '../../../domain/records';
import {isBlockCompleted, listDistinctBlocks} from '../../../domain/work-days/completedBlocks';
import {AppText} from '../../../shared/components/ui/AppText';
import {Chip} from '../../../shared/components/ui/Chip';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {colors, spacing} from '../../../theme';

interface CompletedBlocksCardProps {
  workDay: WorkDay;
  visitedBlocks: readonly string[];
}

export function CompletedBlocksCard({
  workDay,
  visitedBlocks,
}: CompletedBlocksCardProps): ReactElement | null {
  const {t} = useTranslation();
  const {runAction: saveCompletion} = useDatabaseMutation(setBlockCompletion);
  const blocks = listDistinctBlocks([...visitedBlocks, ...workDay.completedBlocks]);
  if (blocks.length === 0) {
    return null;
  }

  function renderBlock(block: string): ReactElement {
    const isCompleted = isBlockCompleted(workDay, block);
    return (
      <Chip
        key={block}
        role="checkbox"
        label={t('terms.namedBlock', {block})}
        icon={isCompleted ? 'checkmark-circle' : 'ellipse-outline'}
        isSelected={isCompleted}
        onPress={() => saveCompletion({workDayId: workDay.id, block, isCompleted: !isCompleted})}
      />
    );
  }

  return (
    <SurfaceCard title={t('workDays.detail.completedBlocks')} style={styles.card}>
      <AppText variant="detail" color={colors.secondaryText}>
        {t('workDays.detail.completedBlocksHint')}
      </AppText>
      <View style={styles.blocks}>{blocks.map(renderBlock)}</View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingBottom: spacing.md},
  blocks: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
