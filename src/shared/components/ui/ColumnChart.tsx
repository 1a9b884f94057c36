import {useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, spacing, tones} from '../../../theme';
import {AppText} from './AppText';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH = 28;

export interface ChartColumn {
  key: string;
  label: string;
  value: number;
  valueText: string;
  color?: string;
  /** Defaults to `label: valueText`. */
  accessibilityLabel?: string;
}

interface ColumnChartProps {
  columns: readonly ChartColumn[];
  /** Opens at the last column when the columns overflow, as a time series should. */
  isTimeSeries?: boolean;
}

export function ColumnChart({columns, isTimeSeries = false}: ColumnChartProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const maxValue = Math.max(...columns.map(column => column.value), Number.EPSILON);

  function scrollToLastColumn(): void {
    scrollViewRef.current?.scrollToEnd({animated: false});
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      contentContainerStyle={styles.chart}
      onContentSizeChange={isTimeSeries ? scrollToLastColumn : undefined}
    >
      {columns.map(
        ({key, label, value, valueText, color = tones.info.solid, accessibilityLabel}) => {
          const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);
          return (
            <View
              key={key}
              accessible
              role="img"
              aria-label={accessibilityLabel ?? `${label}: ${valueText}`}
              style={styles.column}
            >
              <AppText variant="caption" color={colors.secondaryText}>
                {valueText}
              </AppText>
              <View style={[styles.bar, {height, backgroundColor: color}]} />
              <AppText variant="captionStrong">{label}</AppText>
            </View>
          );
        },
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chart: {flexGrow: 1, alignItems: 'flex-end', justifyContent: 'space-around', gap: spacing.sm},
  column: {alignItems: 'center', gap: spacing.xs},
  bar: {width: BAR_WIDTH, borderTopLeftRadius: radii.bar, borderTopRightRadius: radii.bar},
});
