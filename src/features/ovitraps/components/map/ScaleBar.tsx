import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getScaleDistance} from '../../../../domain/ovitraps/map/mapCamera';
import {AppText} from '../../../../shared/components/ui/AppText';
import {colors, radii, spacing} from '../../../../theme';

const METRES_PER_KILOMETRE = 1_000;

interface ScaleBarProps {
  metresPerPixel: number;
}

export function ScaleBar({metresPerPixel}: ScaleBarProps): ReactElement {
  const {t} = useTranslation();
  const metres = getScaleDistance(metresPerPixel);
  const distance =
    metres < METRES_PER_KILOMETRE ? `${metres} m` : `${metres / METRES_PER_KILOMETRE} km`;
  return (
    <View
      accessible
      role="img"
      aria-label={t('ovitraps.map.scale', {distance})}
      style={styles.scale}
    >
      <AppText variant="captionStrong" style={styles.distance}>
        {distance}
      </AppText>
      <View style={[styles.bar, {width: metres / metresPerPixel}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.sm,
    padding: spacing.xs,
    paddingTop: 0,
    borderRadius: radii.bar,
    backgroundColor: colors.mapBackground,
    opacity: 0.92,
  },
  distance: {marginLeft: spacing.sm, marginBottom: -spacing.xs},
  bar: {height: spacing.sm, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text},
});
