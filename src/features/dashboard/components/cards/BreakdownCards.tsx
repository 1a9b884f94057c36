import type {ReactElement} from 'react';
import type {Breakdowns} from '../../../../database/indicators/loadBreakdowns';
import type {Indicators} from '../../../../domain/indicators/computeIndicators';
import type {VisitFilter} from '../../../../domain/indicators/VisitFilter';
import {AgentProductionCard} from './AgentProductionCard';
import {ContainerTypeCard} from './ContainerTypeCard';
import {DepositsCard} from './DepositsCard';
import {NeighbourhoodRankingCard} from './NeighbourhoodRankingCard';
import {PendingIndexCard} from './PendingIndexCard';
import {PositivePropertiesCard} from './PositivePropertiesCard';
import {ProductUsageCard} from './ProductUsageCard';
import {WeeklyTrendCard} from './WeeklyTrendCard';

interface BreakdownCardsProps {
  indicators: Indicators;
  breakdowns: Breakdowns;
  filter: VisitFilter;
  onFilterChange(changes: VisitFilter): void;
}

export function BreakdownCards({
  indicators,
  breakdowns,
  filter,
  onFilterChange,
}: BreakdownCardsProps): ReactElement {
  return (
    <>
      <DepositsCard deposits={breakdowns.deposits} />
      <NeighbourhoodRankingCard
        neighbourhoods={breakdowns.rankedNeighbourhoods}
        hasMixedActivities={indicators.hasMixedActivities}
        onSelect={neighbourhood => onFilterChange({neighbourhood})}
      />
      <WeeklyTrendCard
        weeks={breakdowns.weeks}
        hasMixedActivities={indicators.hasMixedActivities}
      />
      <ContainerTypeCard indices={breakdowns.containerTypeIndices} />
      <PendingIndexCard indicators={indicators} />
      <AgentProductionCard
        agents={breakdowns.agents}
        onSelect={agentName => onFilterChange({agentName})}
      />
      <ProductUsageCard products={breakdowns.products} />
      <PositivePropertiesCard
        recentProperties={breakdowns.recentPositiveProperties}
        totalCount={indicators.positivePropertyCount}
        filter={filter}
      />
    </>
  );
}
