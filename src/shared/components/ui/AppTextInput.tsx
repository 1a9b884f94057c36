import {useState, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps} from 'react-native';
import {colors} from '../../../theme';

interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** TextInput with the app's defaults. */
export function AppTextInput({
  selectTextOnFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={colors.placeholderText}
      // An iOS number pad has no return key. The button that replaces it is English by default.
      inputAccessoryViewButtonLabel={t(
        inputProps.enterKeyHint === 'next' ? 'common.actions.next' : 'common.actions.ok',
      )}
      // Android also selects the text at the first layout after the focus. That layout can occur
      // while the user is typing, and the next key would replace the text.
      selectTextOnFocus={selectTextOnFocus && !isFocused}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}
