import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Indicators} from '../../../../domain/indicators/computeIndicators';
import {formatInteger} from '../../../../i18n/numberFormats';
import {Columns} from '../../../../shared/components/layout/Columns';
import {Metric} from '../../../../shared/components/ui/Metric';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../../shared/hooks/useLanguage';

interface VisitCountsCardProps {
  indicators: Indicators;
}

export function VisitCountsCard({indicators}: VisitCountsCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const pendingDetail = [
    t('dashboard.closed', {count: indicators.closedVisitCount}),
    t('dashboard.refused', {count: indicators.refusedVisitCount}),
  ].join('\n');

  function renderCount(
    name: 'visitCount' | 'pendingVisitCount' | 'inspectedPropertyCount' | 'positivePropertyCount',
    detail?: string,
  ): ReactElement {
    const value = formatInteger(indicators[name], language);
    return <Metric label={t(`dashboard.counts.${name}`)} value={value} detail={detail} />;
  }

  return (
    <SurfaceCard>
      <Columns>
        {renderCount('visitCount')}
        {renderCount('inspectedPropertyCount')}
      </Columns>
      <Columns>
        {renderCount('positivePropertyCount')}
        {renderCount('pendingVisitCount', pendingDetail)}
      </Columns>
    </SurfaceCard>
  );
}
