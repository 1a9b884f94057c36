import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../shared/components/ui/AppText';
import {colors, radii, spacing} from '../../../theme';

interface HeroCounterProps {
  label: string;
  /** Undefined until it is loaded. */
  count: number | undefined;
}

export function HeroCounter({label, count}: HeroCounterProps): ReactElement {
  const countText = String(count ?? '—');
  return (
    <View accessible role="group" aria-label={`${label}: ${countText}`} style={styles.counter}>
      <AppText variant="counter" color={colors.inverseText}>
        {countText}
      </AppText>
      <AppText variant="caption" color={colors.inverseText} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.heroTile,
  },
  label: {textAlign: 'center'},
});
