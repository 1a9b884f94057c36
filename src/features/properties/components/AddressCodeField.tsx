import type {ComponentProps, ReactElement} from 'react';
import {TextField} from '../../../shared/components/form/TextField';

/** A number, block or side: mostly digits, but `10A`, `12/1` and `s/n` need more than a number pad. */
export function AddressCodeField(props: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      selectTextOnFocus
      {...props}
    />
  );
}
