import type {ReactElement} from 'react';
import {useFormField} from '../../hooks/useFormField';
import type {Option} from '../ui/Option';
import {ChipGroup} from './ChipGroup';
import {LabeledField} from './LabeledField';

interface ChoiceFieldProps<Value> {
  name: string;
  label: string;
  options: ReadonlyArray<Option<Value>>;
}

export function ChoiceField<Value>({name, label, options}: ChoiceFieldProps<Value>): ReactElement {
  const field = useFormField<Value>(name);
  return (
    <LabeledField ref={field.containerRef} label={label} errorText={field.errorText}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </LabeledField>
  );
}
