import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {colors, radii, spacing} from '../../../theme';

const LINE_WIDTHS = ['40%', '65%', '100%'] as const;

export function TodayCardSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <SurfaceCard>
        {LINE_WIDTHS.map(width => (
          <View key={width} style={[styles.line, {width}]} />
        ))}
      </SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {height: spacing.lg, borderRadius: radii.bar, backgroundColor: colors.divider},
});
