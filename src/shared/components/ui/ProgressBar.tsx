import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, tones, type Tone} from '../../../theme';
import {sumBy} from '../../utils/collections';

interface ProgressBarProps {
  label: string;
  segments: ReadonlyArray<{value: number; tone: Tone}>;
  total: number;
}

export function ProgressBar({label, segments, total}: ProgressBarProps): ReactElement {
  const percentPerUnit = total > 0 ? 100 / total : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(sumBy(segments, segment => segment.value) * percentPerUnit)}
      style={styles.track}
    >
      {segments.map(({value, tone}) => (
        <View
          key={tone}
          style={{width: `${value * percentPerUnit}%`, backgroundColor: tones[tone].solid}}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.bar,
    backgroundColor: colors.divider,
  },
});
