import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getRatedIndex, type NamedIndicators} from '../../../../domain/indicators/breakdowns';
import {formatPercentIndex} from '../../../../i18n/numberFormats';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {Touchable} from '../../../../shared/components/ui/Touchable';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {joinDetails} from '../../../../shared/utils/text';
import {getRiskTone} from '../../utils/riskAppearances';
import {BarFigure} from '../BarFigure';
import {ExpandableRows} from '../ExpandableRows';
import {Footnote} from '../Footnote';
import {RiskPill} from '../indices/RiskPill';

interface NeighbourhoodRankingCardProps {
  neighbourhoods: readonly NamedIndicators[];
  hasMixedActivities: boolean;
  onSelect(neighbourhood: string): void;
}

export function NeighbourhoodRankingCard({
  neighbourhoods,
  hasMixedActivities,
  onSelect,
}: NeighbourhoodRankingCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const maxIndex = Math.max(
    ...neighbourhoods.map(neighbourhood => getRatedIndex(neighbourhood).value ?? 0),
  );

  function renderRow(neighbourhood: NamedIndicators): ReactElement {
    const {value, positiveCount, inspectedCount} = getRatedIndex(neighbourhood);
    return (
      <Touchable
        key={neighbourhood.name}
        accessibilityHint={t('dashboard.filters.hint')}
        onPress={() => onSelect(neighbourhood.name)}
      >
        <BarFigure
          title={neighbourhood.name}
          valueText={formatPercentIndex(value, language)}
          segments={[{value: value ?? 0, tone: getRiskTone(neighbourhood.riskLevel)}]}
          total={maxIndex}
          detail={joinDetails([
            t('dashboard.ranking.detail', {positiveCount, count: inspectedCount}),
            neighbourhood.isProvisional && t('dashboard.provisionalLabel'),
          ])}
          pill={value !== null && <RiskPill riskLevel={neighbourhood.riskLevel} />}
        />
      </Touchable>
    );
  }

  return (
    <SurfaceCard title={t('dashboard.ranking.title')}>
      <ExpandableRows items={neighbourhoods} renderRow={renderRow} />
      {hasMixedActivities && <Footnote>{t('dashboard.risk.surveysOnly')}</Footnote>}
    </SurfaceCard>
  );
}
