import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import type {BulletinWeek} from '../../../database/repositories/bulletinListRepository';
import {BottomSheet} from '../../../shared/components/overlay/BottomSheet';
import {Divider} from '../../../shared/components/ui/Divider';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {sumBy} from '../../../shared/utils/collections';
import {spacing} from '../../../theme';
import type {PdfRequest} from '../utils/preparePdf';

interface WeeklySummaryBottomSheetProps {
  week: BulletinWeek;
  onSelect(request: PdfRequest): void;
  onClose(): void;
}

export function WeeklySummaryBottomSheet({
  week,
  onSelect,
  onClose,
}: WeeklySummaryBottomSheetProps): ReactElement {
  const {t} = useTranslation();
  const totalVisitCount = sumBy(week.workloads, workload => workload.visitCount);

  function selectAgent(agentName: string | null): void {
    onClose();
    onSelect({kind: 'FAD07', week, agentName});
  }

  return (
    <BottomSheet
      title={t('bulletins.weeklySummary.title')}
      subtitle={t('bulletins.weeklySummary.prompt', {weekNumber: week.weekNumber})}
      onClose={onClose}
    >
      <ScrollView contentContainerStyle={styles.options}>
        <ListRow
          icon="people-outline"
          tone="danger"
          title={t('terms.allAgents')}
          description={t('terms.visitCount', {count: totalVisitCount})}
          onPress={() => selectAgent(null)}
        />
        <Divider />
        {week.workloads.map(({agentName, visitCount}) => (
          <ListRow
            key={agentName}
            icon="person-outline"
            title={agentName}
            description={t('terms.visitCount', {count: visitCount})}
            onPress={() => selectAgent(agentName)}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: {paddingBottom: spacing.md},
});
