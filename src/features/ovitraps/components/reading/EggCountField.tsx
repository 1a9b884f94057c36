import {useEffect, type ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {canHaveEggCount} from '../../../../domain/ovitraps/readingRules';
import type {ReadingFormValues} from '../../../../domain/ovitraps/readingSchema';
import {inputStyles} from '../../../../shared/components/form/inputStyles';
import {LabeledField} from '../../../../shared/components/form/LabeledField';
import {AppTextInput} from '../../../../shared/components/ui/AppTextInput';
import {useFormField} from '../../../../shared/hooks/useFormField';
import {typography} from '../../../../theme';

const INPUT_HEIGHT = 68;

interface EggCountFieldProps {
  /** The field takes the focus again when this changes. */
  ovitrapId: string;
}

export function EggCountField({ovitrapId}: EggCountFieldProps): ReactElement {
  const {t} = useTranslation();
  const {value, errorText, containerRef, inputRef, onChange, onFocus, onBlur} =
    useFormField('eggCount');
  const {clearErrors} = useFormContext<ReadingFormValues>();
  const status = useWatch<ReadingFormValues, 'status'>({name: 'status'});
  const isEnabled = canHaveEggCount(status);
  const label = t('ovitraps.reading.eggCount');

  useEffect(() => clearErrors('eggCount'), [clearErrors, status]);
  useEffect(() => {
    inputRef.current?.focus();
  }, [inputRef, ovitrapId]);

  return (
    <LabeledField ref={containerRef} label={label} errorText={errorText}>
      <View
        style={[
          inputStyles.box,
          errorText !== undefined && inputStyles.invalidBox,
          !isEnabled && inputStyles.disabledBox,
        ]}
      >
        <AppTextInput
          ref={inputRef}
          aria-label={label}
          aria-disabled={!isEnabled}
          editable={isEnabled}
          value={isEnabled ? value : '—'}
          onChangeText={onChange}
          onFocus={onFocus}
          onBlur={onBlur}
          inputMode="numeric"
          enterKeyHint="done"
          autoComplete="off"
          selectTextOnFocus
          style={[inputStyles.text, styles.count]}
        />
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  count: {
    minHeight: INPUT_HEIGHT,
    textAlign: 'center',
    fontSize: typography.headline.fontSize,
    fontWeight: typography.headline.fontWeight,
  },
});
