import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme';

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4, 0.2];

export function LoadingSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {ROW_OPACITIES.map(opacity => (
        <View key={opacity} style={[styles.row, {opacity}]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1, overflow: 'hidden', gap: spacing.md, padding: spacing.lg},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  tile: {
    width: sizes.touchWidth,
    height: sizes.touchWidth,
    borderRadius: radii.button,
    backgroundColor: colors.divider,
  },
  lines: {flex: 1, gap: spacing.sm},
  line: {
    width: '80%',
    height: spacing.md,
    borderRadius: radii.bar,
    backgroundColor: colors.divider,
  },
  shortLine: {width: '50%'},
});
