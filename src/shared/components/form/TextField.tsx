import {useState, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {View, type TextInputProps} from 'react-native';
import {colors} from '../../../theme';
import {useFormField} from '../../hooks/useFormField';
import {AppText} from '../ui/AppText';
import {AppTextInput} from '../ui/AppTextInput';
import {inputStyles} from './inputStyles';
import {LabeledField} from './LabeledField';
import {SuggestionChips} from './SuggestionChips';

interface TextFieldProps extends Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoFocus'
  | 'inputMode'
  | 'keyboardType'
  | 'placeholder'
  | 'selectTextOnFocus'
> {
  name: string;
  label: string;
  accessibilityLabel?: string;
  unit?: string;
  /** Earlier entries, offered as chips under the field. */
  suggestions?: readonly string[];
  /** The field that the return key focuses. Without one, the key closes the keyboard. */
  nextFieldName?: string;
  isDisabled?: boolean;
  /** For a narrow field whose parent shows the error text at full width. */
  isErrorTextHidden?: boolean;
}

export function TextField({
  name,
  label,
  accessibilityLabel = label,
  unit,
  suggestions,
  nextFieldName,
  isDisabled = false,
  isErrorTextHidden = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {setFocus} = useFormContext();
  const field = useFormField(name);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    field.onFocus();
  }

  function handleBlur(): void {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <LabeledField
      ref={field.containerRef}
      label={label}
      errorText={isErrorTextHidden ? undefined : field.errorText}
    >
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focusedBox,
          field.errorText !== undefined && inputStyles.invalidBox,
          isDisabled && inputStyles.disabledBox,
        ]}
      >
        <AppTextInput
          ref={field.inputRef}
          aria-label={accessibilityLabel}
          aria-disabled={isDisabled}
          editable={!isDisabled}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          onSubmitEditing={nextFieldName ? () => setFocus(nextFieldName) : undefined}
          enterKeyHint={nextFieldName ? 'next' : 'done'}
          submitBehavior={nextFieldName ? 'submit' : 'blurAndSubmit'}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          style={inputStyles.text}
          {...inputProps}
        />
        {unit !== undefined && (
          <AppText variant="detail" color={colors.secondaryText}>
            {unit}
          </AppText>
        )}
      </View>
      {suggestions && !isDisabled && (
        <SuggestionChips suggestions={suggestions} text={field.value} onSelect={field.onChange} />
      )}
    </LabeledField>
  );
}
