import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {readTypedDeposits} from '../../../domain/visits/typedFindings';
import {countTreatableDeposits} from '../../../domain/visits/visitRules';
import type {VisitFormValues} from '../../../domain/visits/visitSchema';
import {AppText} from '../../../shared/components/ui/AppText';
import {colors} from '../../../theme';

export function TreatedLimitHint(): ReactElement {
  const {t} = useTranslation();
  const deposits = useWatch<VisitFormValues, 'deposits'>({name: 'deposits'});
  const max = countTreatableDeposits({depositCounts: readTypedDeposits(deposits)});
  return (
    <AppText variant="caption" color={colors.secondaryText}>
      {t('visits.treatment.treatedLimit', {max})}
    </AppText>
  );
}
