import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RiskLevel} from '../../../../domain/indicators/riskLevel';
import {TonePill} from '../../../../shared/components/ui/TonePill';
import {RISK_APPEARANCES} from '../../utils/riskAppearances';

interface RiskPillProps {
  /** Null when no property was inspected in a survey. */
  riskLevel: RiskLevel | null;
}

export function RiskPill({riskLevel}: RiskPillProps): ReactElement {
  const {t} = useTranslation();
  return riskLevel ? (
    <TonePill {...RISK_APPEARANCES[riskLevel]} label={t(`dashboard.risk.levels.${riskLevel}`)} />
  ) : (
    <TonePill tone="neutral" label={t('dashboard.risk.noSurvey')} />
  );
}
