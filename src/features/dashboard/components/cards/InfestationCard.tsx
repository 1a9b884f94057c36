import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Indicators} from '../../../../domain/indicators/computeIndicators';
import {
  ALERT_THRESHOLD_PERCENT,
  RISK_THRESHOLD_PERCENT,
} from '../../../../domain/indicators/riskLevel';
import {Columns} from '../../../../shared/components/layout/Columns';
import {Banner} from '../../../../shared/components/ui/Banner';
import {Divider} from '../../../../shared/components/ui/Divider';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {useAppNavigation} from '../../../../shared/navigation/useAppNavigation';
import {IndexFigure} from '../indices/IndexFigure';
import {RatedFigure} from '../indices/RatedFigure';
import {RiskPill} from '../indices/RiskPill';
import {ThresholdGauge, type GaugeBand} from '../indices/ThresholdGauge';

const RISK_BANDS: GaugeBand[] = [
  {end: ALERT_THRESHOLD_PERCENT, tone: 'success'},
  {end: RISK_THRESHOLD_PERCENT, tone: 'warning'},
  {end: 6, tone: 'danger'},
];

interface InfestationCardProps {
  indicators: Indicators;
}

export function InfestationCard({indicators}: InfestationCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {hasMixedActivities, surveyInfestationIndex} = indicators;
  const riskPill = indicators.inspectedPropertyCount > 0 && (
    <RiskPill riskLevel={indicators.riskLevel} />
  );
  return (
    <SurfaceCard title={t('terms.indices.buildingInfestationIndex')}>
      <RatedFigure
        detail={t('dashboard.positiveOfInspected', {
          positive: t('dashboard.positive', {count: indicators.positivePropertyCount}),
          count: indicators.inspectedPropertyCount,
        })}
        pill={!hasMixedActivities && riskPill}
      >
        <IndexFigure isHeadline indexName="buildingInfestationIndex" indicators={indicators} />
      </RatedFigure>
      {hasMixedActivities && (
        <RatedFigure pill={riskPill}>
          <IndexFigure indexName="surveyInfestationIndex" indicators={indicators} />
        </RatedFigure>
      )}
      {surveyInfestationIndex !== null && (
        <ThresholdGauge bands={RISK_BANDS} value={surveyInfestationIndex} />
      )}
      <Divider />
      <Columns>
        <IndexFigure indexName="breteauIndex" indicators={indicators} />
        <IndexFigure indexName="containerIndex" indicators={indicators} />
      </Columns>
      {indicators.isProvisional && (
        <Banner
          icon="flask"
          tone="lab"
          message={t('dashboard.provisional', {count: indicators.awaitingSampleCount})}
          onPress={() => navigation.navigate('LabResults')}
        />
      )}
    </SurfaceCard>
  );
}
