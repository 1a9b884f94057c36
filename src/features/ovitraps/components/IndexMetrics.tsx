import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {OvitrapIndices} from '../../../domain/ovitraps/computeOvitrapIndices';
import {formatIndex, formatPercentIndex} from '../../../i18n/numberFormats';
import {AppText} from '../../../shared/components/ui/AppText';
import {Metric} from '../../../shared/components/ui/Metric';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {joinDetails} from '../../../shared/utils/text';
import {colors, spacing} from '../../../theme';
import {formatEggCount} from '../utils/ovitrapTexts';

interface IndexMetricsProps {
  indices: OvitrapIndices;
}

/** IPO, IDO and IDV, and the counts that they come from. */
export function IndexMetrics({indices}: IndexMetricsProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const basis = t('ovitraps.indices.basis', {
    count: indices.countedReadingCount,
    positiveCount: indices.positiveReadingCount,
  });
  return (
    <View style={styles.container}>
      <View style={styles.metrics}>
        <Metric
          label="IPO"
          detail={t('ovitraps.indices.positivity')}
          value={formatPercentIndex(indices.ovitrapPositivityIndex, language)}
        />
        <Metric
          label="IDO"
          detail={t('ovitraps.indices.eggDensity')}
          value={formatIndex(indices.eggDensityIndex, language)}
        />
        <Metric
          label="IDV"
          detail={t('ovitraps.indices.vectorDensity')}
          value={formatIndex(indices.vectorDensityIndex, language)}
        />
      </View>
      <AppText variant="caption" color={colors.secondaryText}>
        {joinDetails([basis, indices.eggCount > 0 && formatEggCount(t, indices.eggCount)])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
