import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {NamedIndicators} from '../../../../domain/indicators/breakdowns';
import {InlineStack} from '../../../../shared/components/layout/InlineStack';
import {Icon} from '../../../../shared/components/ui/Icon';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {Touchable} from '../../../../shared/components/ui/Touchable';
import {joinDetails} from '../../../../shared/utils/text';
import {spacing, tones, type Tone} from '../../../../theme';
import {BarFigure} from '../BarFigure';
import {ExpandableRows} from '../ExpandableRows';
import {Footnote} from '../Footnote';

interface AgentProductionCardProps {
  agents: readonly NamedIndicators[];
  onSelect(agentName: string): void;
}

function renderLegendItem(label: string, tone: Tone): ReactElement {
  return (
    <InlineStack gap={spacing.xs}>
      <Icon name="ellipse" size={spacing.md} color={tones[tone].solid} />
      <Footnote>{label}</Footnote>
    </InlineStack>
  );
}

export function AgentProductionCard({agents, onSelect}: AgentProductionCardProps): ReactElement {
  const {t} = useTranslation();
  const maxVisitCount = Math.max(...agents.map(agent => agent.visitCount));

  function renderRow({
    name,
    visitCount,
    pendingVisitCount,
    dayCount,
  }: NamedIndicators): ReactElement {
    return (
      <Touchable
        key={name}
        accessibilityHint={t('dashboard.filters.hint')}
        onPress={() => onSelect(name)}
      >
        <BarFigure
          title={name}
          valueText={t('terms.visitCount', {count: visitCount})}
          segments={[
            {value: visitCount - pendingVisitCount, tone: 'success'},
            {value: pendingVisitCount, tone: 'warning'},
          ]}
          total={maxVisitCount}
          detail={joinDetails([
            t('dashboard.agents.days', {count: dayCount}),
            t('dashboard.agents.perDay', {average: Math.round(visitCount / dayCount)}),
            t('dashboard.agents.pending', {count: pendingVisitCount}),
          ])}
        />
      </Touchable>
    );
  }

  return (
    <SurfaceCard title={t('dashboard.agents.title')}>
      <InlineStack gap={spacing.lg} style={styles.legend}>
        {renderLegendItem(t('dashboard.agents.inspected'), 'success')}
        {renderLegendItem(t('dashboard.counts.pendingVisitCount'), 'warning')}
      </InlineStack>
      <ExpandableRows items={agents} renderRow={renderRow} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  legend: {flexWrap: 'wrap'},
});
