import type {ReactElement} from 'react';
import {setQueryParameter} from './previewOptions';

interface PanelSelectProps<Value extends string> {
  label: string;
  parameterName: string;
  values: readonly Value[];
  initialValue: Value | undefined;
  onChange(value: Value): void;
}

/** A choice that is also written to the URL, so that it survives a reload. */
export function PanelSelect<Value extends string>({
  label,
  parameterName,
  values,
  initialValue,
  onChange,
}: PanelSelectProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    setQueryParameter(parameterName, value);
    onChange(value);
  }

  return (
    <label>
      {label}
      <select
        defaultValue={initialValue ?? ''}
        onChange={event => selectValue(event.target.value as Value)}
      >
        <option value="" disabled>
          choose…
        </option>
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
