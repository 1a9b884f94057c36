import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../../shared/components/ui/AppText';
import {colors, radii, spacing, tones, type Tone} from '../../../../theme';

const MARKER_DIAMETER = 20;

/** Each band starts at the `end` of the one before it, and the first at 0. */
export interface GaugeBand {
  end: number;
  tone: Tone;
}

interface ThresholdGaugeProps {
  bands: readonly GaugeBand[];
  /** A value past the last band stays at the end of the scale. */
  value: number;
}

/** Hidden from screen readers: IndexFigure and its pill already expose `value`. */
export function ThresholdGauge({bands, value}: ThresholdGaugeProps): ReactElement {
  const markerPercent = Math.min(value / bands[bands.length - 1].end, 1) * 100;
  return (
    <View aria-hidden style={styles.gauge}>
      {bands.map(({end, tone}, index) => {
        const start = bands[index - 1]?.end ?? 0;
        return (
          <View key={tone} style={[styles.band, {flex: end - start}]}>
            <View style={[styles.bar, {backgroundColor: tones[tone].solid}]} />
            <AppText variant="caption" color={colors.secondaryText}>
              {start}
            </AppText>
          </View>
        );
      })}
      <View style={[styles.marker, {left: `${markerPercent}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {flexDirection: 'row', gap: spacing.xxs},
  band: {gap: spacing.xs},
  bar: {height: spacing.sm, borderRadius: radii.bar},
  marker: {
    position: 'absolute',
    top: (spacing.sm - MARKER_DIAMETER) / 2,
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    marginLeft: -MARKER_DIAMETER / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
});
