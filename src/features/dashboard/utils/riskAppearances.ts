import type {RiskLevel} from '../../../domain/indicators/riskLevel';
import type {IconName} from '../../../shared/components/ui/Icon';
import type {Tone} from '../../../theme';

export const RISK_APPEARANCES: Record<RiskLevel, {tone: Tone; icon: IconName}> = {
  SATISFACTORY: {tone: 'success', icon: 'checkmark-circle'},
  ALERT: {tone: 'warning', icon: 'warning'},
  RISK: {tone: 'danger', icon: 'alert-circle'},
};

export function getRiskTone(riskLevel: RiskLevel | null): Tone {
  return riskLevel ? RISK_APPEARANCES[riskLevel].tone : 'neutral';
}
