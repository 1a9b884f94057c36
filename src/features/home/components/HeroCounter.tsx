import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../shared/components/ui/AppText';
import {colors, radii, spacing} from '../../../theme';

interface HeroCounterProps {
  name: 'visits' | 'pending' | 'samples';
  /** Undefined until it is loaded. */
  count: number | undefined;
}

export function HeroCounter({name, count}: HeroCounterProps): ReactElement {
  const {t} = useTranslation();
  const countText = String(count ?? '—');
  const accessibilityLabel = `${t(`home.counters.${name}_other`)}: ${countText}`;
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.counter}>
      <AppText variant="counter" color={colors.inverseText}>
        {countText}
      </AppText>
      <AppText variant="caption" color={colors.inverseText} style={styles.label}>
        {t(`home.counters.${name}`, {count: count ?? 0})}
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
