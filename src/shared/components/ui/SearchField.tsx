import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_TEXT_LENGTH} from '../../../config/limits';
import {colors, spacing} from '../../../theme';
import {inputStyles} from '../form/inputStyles';
import {AppTextInput} from './AppTextInput';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChange(value: string): void;
  hasAutoFocus?: boolean;
}

export function SearchField({
  placeholder,
  value,
  onChange,
  hasAutoFocus,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[inputStyles.box, styles.box]}>
      <Icon name="search" color={colors.secondaryText} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus={hasAutoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={inputStyles.text}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.actions.clearSearch')}
          color={colors.secondaryText}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {paddingLeft: spacing.md, paddingRight: 0},
});
