import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {InlineStack} from '../../../../shared/components/layout/InlineStack';
import {AppText} from '../../../../shared/components/ui/AppText';
import {colors} from '../../../../theme';

interface CalculationLineProps {
  label: string;
  operator?: '÷' | '×' | '=';
  valueText: string;
}

export function CalculationLine({label, operator, valueText}: CalculationLineProps): ReactElement {
  return (
    <View accessible role="group">
      <InlineStack>
        <AppText style={styles.label}>{label}</AppText>
        {operator && (
          <AppText variant="title" color={colors.secondaryText}>
            {operator}
          </AppText>
        )}
        <AppText variant="counter">{valueText}</AppText>
      </InlineStack>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1},
});
