import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, tones} from '../../../theme';
import {AppText} from '../ui/AppText';
import {FieldError} from './FieldError';

interface LabeledFieldProps {
  ref?: Ref<View>;
  /** Null when the surrounding layout already names the control. */
  label: string | null;
  errorText?: string;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function LabeledField({ref, label, errorText, children}: LabeledFieldProps): ReactElement {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {label !== null && (
        <AppText variant="label" color={tones.neutral.text}>
          {label}
        </AppText>
      )}
      {children}
      {errorText !== undefined && <FieldError message={errorText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
});
