import type {Tone} from '../../../theme';
import type {IconName} from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

export interface SingleChoiceProps<Value> {
  label: string;
  options: ReadonlyArray<Option<Value>>;
  value: Value | null;
  onChange(value: Value): void;
}
