import type {ReactElement} from 'react';
import {View} from 'react-native';
import {colors} from '../../../theme';
import {AppText} from './AppText';

interface MetricProps {
  label: string;
  value: string;
  detail?: string;
}

/** A large figure over its label. Screen readers get both as `label: value`. */
export function Metric({label, value, detail}: MetricProps): ReactElement {
  return (
    <View>
      <View accessible role="group" aria-label={`${label}: ${value}`}>
        <AppText variant="counter">{value}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {label}
        </AppText>
      </View>
      {detail ? (
        <AppText variant="caption" color={colors.secondaryText}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}
