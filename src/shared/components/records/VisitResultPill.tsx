import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitResult} from '../../../domain/visits/visitMeasures';
import type {Tone} from '../../../theme';
import type {IconName} from '../ui/Icon';
import {TonePill} from '../ui/TonePill';

const APPEARANCES: Record<VisitResult | 'NOT_VISITED', {tone: Tone; icon?: IconName}> = {
  INSPECTED: {tone: 'success', icon: 'checkmark'},
  CLOSED: {tone: 'warning', icon: 'lock-closed'},
  REFUSED: {tone: 'warning', icon: 'hand-left'},
  AWAITING_LAB: {tone: 'lab', icon: 'flask'},
  POSITIVE: {tone: 'danger', icon: 'warning'},
  NOT_VISITED: {tone: 'neutral'},
};

interface VisitResultPillProps {
  /** Null for a property that has no visit. */
  result: VisitResult | null;
  /** Drops the colour, for a result from an earlier cycle. */
  isMuted?: boolean;
}

export function VisitResultPill({result, isMuted = false}: VisitResultPillProps): ReactElement {
  const {t} = useTranslation();
  const resultKey = result ?? 'NOT_VISITED';
  const {icon, tone} = APPEARANCES[resultKey];
  return (
    <TonePill
      icon={icon}
      tone={isMuted ? 'neutral' : tone}
      label={t(`terms.visitResults.${resultKey}`)}
    />
  );
}
