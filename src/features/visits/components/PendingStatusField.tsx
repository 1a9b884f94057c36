import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PENDING_STATUSES, type PendingStatus} from '../../../domain/codes';
import type {Treatment} from '../../../domain/records';
import {hasTypedFindings} from '../../../domain/visits/typedFindings';
import {createEmptyFindings} from '../../../domain/visits/visitFormValues';
import type {VisitFormValues} from '../../../domain/visits/visitSchema';
import {SegmentedControl} from '../../../shared/components/ui/SegmentedControl';
import {useFeedback} from '../../../shared/hooks/useFeedback';
import {useFormField} from '../../../shared/hooks/useFormField';

const APPEARANCES = {
  NONE: {icon: 'checkmark-circle', tone: 'success'},
  CLOSED: {icon: 'lock-closed', tone: 'warning'},
  REFUSED: {icon: 'hand-left', tone: 'warning'},
} as const;

interface PendingStatusFieldProps {
  /** Supplies the products again when the visit is switched back to inspected. */
  previousTreatment: Treatment | null;
}

export function PendingStatusField({previousTreatment}: PendingStatusFieldProps): ReactElement {
  const {t} = useTranslation();
  const {requestConfirmation} = useFeedback();
  const {getValues, setValues} = useFormContext<VisitFormValues>();
  const field = useFormField<PendingStatus>('pendingStatus');

  async function confirmChange(pendingStatus: PendingStatus): Promise<boolean> {
    if (pendingStatus === 'NONE' || !hasTypedFindings(getValues())) {
      return true;
    }
    return requestConfirmation({
      ...APPEARANCES[pendingStatus],
      title: t(`visits.clearFindings.${pendingStatus}`),
      message: t('visits.clearFindings.message'),
      confirmLabel: t('common.actions.confirm'),
    });
  }

  async function changeStatus(pendingStatus: PendingStatus): Promise<void> {
    if (pendingStatus !== field.value && (await confirmChange(pendingStatus))) {
      const findings = createEmptyFindings(pendingStatus === 'NONE' ? previousTreatment : null);
      setValues({pendingStatus, ...findings});
    }
  }

  return (
    <SegmentedControl
      label={t('visits.pendingStatus')}
      options={PENDING_STATUSES.map(value => ({
        ...APPEARANCES[value],
        value,
        label: t(`terms.pendingStatuses.${value}`),
      }))}
      value={field.value}
      onChange={changeStatus}
    />
  );
}
