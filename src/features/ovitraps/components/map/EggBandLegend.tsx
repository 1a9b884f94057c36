import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EGG_BANDS} from '../../../../domain/ovitraps/eggBands';
import {InlineStack} from '../../../../shared/components/layout/InlineStack';
import {AppText} from '../../../../shared/components/ui/AppText';
import {colors, eggBandColors, radii, spacing} from '../../../../theme';

const SWATCH_DIAMETER = 10;

interface EggBandLegendProps {
  hasUncountedPoint: boolean;
}

export function EggBandLegend({hasUncountedPoint}: EggBandLegendProps): ReactElement {
  const {t} = useTranslation();
  const entries = hasUncountedPoint
    ? [...EGG_BANDS, {band: 'NO_COUNT', label: t('ovitraps.noCount')} as const]
    : EGG_BANDS;
  return (
    <View accessible style={styles.legend}>
      <AppText variant="captionStrong">{t('ovitraps.eggs')}</AppText>
      {entries.map(({band, label}) => (
        <InlineStack key={band} gap={spacing.xs}>
          <View style={[styles.swatch, {backgroundColor: eggBandColors[band]}]} />
          <AppText variant="caption" color={colors.secondaryText}>
            {label}
          </AppText>
        </InlineStack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  swatch: {width: SWATCH_DIAMETER, height: SWATCH_DIAMETER, borderRadius: radii.pill},
});
