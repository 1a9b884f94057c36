import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Indicators} from '../../../../domain/indicators/computeIndicators';
import {isPendingGoalMet, PENDING_GOAL_PERCENT} from '../../../../domain/indicators/pendingGoal';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {TonePill} from '../../../../shared/components/ui/TonePill';
import {IndexFigure} from '../indices/IndexFigure';
import {RatedFigure} from '../indices/RatedFigure';
import {ThresholdGauge, type GaugeBand} from '../indices/ThresholdGauge';

const GOAL_BANDS: GaugeBand[] = [
  {end: PENDING_GOAL_PERCENT, tone: 'success'},
  {end: 40, tone: 'warning'},
];

interface PendingIndexCardProps {
  indicators: Indicators;
}

export function PendingIndexCard({indicators}: PendingIndexCardProps): ReactElement {
  const {t} = useTranslation();
  const {pendingIndex, pendingPropertyCount, visitedPropertyCount} = indicators;

  function renderGoalPill(value: number): ReactElement {
    return isPendingGoalMet(value) ? (
      <TonePill tone="success" icon="checkmark-circle" label={t('dashboard.pending.goalMet')} />
    ) : (
      <TonePill tone="warning" icon="warning" label={t('dashboard.pending.goalMissed')} />
    );
  }

  return (
    <SurfaceCard title={t('dashboard.indices.pendingIndex')}>
      <RatedFigure
        detail={t('dashboard.pending.detail', {pendingPropertyCount, count: visitedPropertyCount})}
        pill={pendingIndex !== null && renderGoalPill(pendingIndex)}
      >
        <IndexFigure isHeadline indexName="pendingIndex" indicators={indicators} />
      </RatedFigure>
      {pendingIndex !== null && <ThresholdGauge bands={GOAL_BANDS} value={pendingIndex} />}
    </SurfaceCard>
  );
}
