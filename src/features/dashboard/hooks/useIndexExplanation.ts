import {useTranslation} from 'react-i18next';
import {
  INDEX_FORMULAS,
  type IndexName,
  type Indicators,
} from '../../../domain/indicators/computeIndicators';
import {formatIndex, formatPercentIndex} from '../../../i18n/numberFormats';
import {useLanguage} from '../../../shared/hooks/useLanguage';

interface IndexTerm {
  label: string;
  value: number;
}

export interface IndexExplanation {
  title: string;
  valueText: string;
  numerator: IndexTerm;
  divisor: IndexTerm;
  description: string;
  hasRiskLevels?: boolean;
}

export function useIndexExplanation(
  indexName: IndexName,
  indicators: Indicators,
): IndexExplanation {
  const {t} = useTranslation();
  const language = useLanguage();
  const {numerator, divisor} = INDEX_FORMULAS[indexName];
  // The Breteau index is a count per 100 properties, which can exceed 100.
  const formatValue = indexName === 'breteauIndex' ? formatIndex : formatPercentIndex;
  return {
    title: t(`dashboard.indices.${indexName}`),
    valueText: formatValue(indicators[indexName], language),
    numerator: {label: t(`dashboard.counts.${numerator}`), value: indicators[numerator]},
    divisor: {label: t(`dashboard.counts.${divisor}`), value: indicators[divisor]},
    description: t(`dashboard.explanations.${indexName}`),
    hasRiskLevels:
      indexName === 'buildingInfestationIndex' || indexName === 'surveyInfestationIndex',
  };
}
