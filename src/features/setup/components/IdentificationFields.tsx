import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StepperField} from '../../../shared/components/form/StepperField';
import {TextField} from '../../../shared/components/form/TextField';
import {Columns} from '../../../shared/components/layout/Columns';

/** The fields of `identificationSchema`. */
export function IdentificationFields(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <TextField name="municipality" label={t('terms.municipality')} nextFieldName="agentName" />
      <TextField name="agentName" label={t('terms.agentName')} nextFieldName="agentCode" />
      <Columns weights={[3, 2]}>
        <TextField
          name="agentCode"
          label={t('common.optionalLabel', {label: t('terms.agentCode')})}
          autoCapitalize="characters"
        />
        <StepperField name="defaultCycle" label={t('terms.cycle')} min={1} />
      </Columns>
    </>
  );
}
