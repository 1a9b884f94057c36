import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Stepper} from '../../../shared/components/form/Stepper';
import {useFormField} from '../../../shared/hooks/useFormField';

interface CountFieldProps {
  name: string;
  label: string;
  isDisabled: boolean;
}

/** A stepper in a table cell. Its row shows the label, and RowErrors shows the error. */
export function CountField({name, label, isDisabled}: CountFieldProps): ReactElement {
  const field = useFormField(name);
  return (
    <View ref={field.containerRef} collapsable={false}>
      <Stepper
        label={label}
        isDisabled={isDisabled}
        isInvalid={field.errorText !== undefined}
        value={field.value}
        onChange={field.onChange}
        onFocus={field.onFocus}
      />
    </View>
  );
}
