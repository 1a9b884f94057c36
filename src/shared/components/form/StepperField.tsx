import type {ReactElement} from 'react';
import {useFormField} from '../../hooks/useFormField';
import {LabeledField} from './LabeledField';
import {Stepper} from './Stepper';

interface StepperFieldProps {
  name: string;
  label: string;
  min?: number;
}

export function StepperField({name, label, min}: StepperFieldProps): ReactElement {
  const field = useFormField(name);
  return (
    <LabeledField ref={field.containerRef} label={label} errorText={field.errorText}>
      <Stepper
        label={label}
        value={field.value}
        onChange={field.onChange}
        onFocus={field.onFocus}
        min={min}
        isInvalid={field.errorText !== undefined}
      />
    </LabeledField>
  );
}
