import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ACTIVITY_ABBREVIATIONS} from '../../../domain/codes';
import type {WorkDay} from '../../../domain/records';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {AppText} from '../../../shared/components/ui/AppText';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {TonePill} from '../../../shared/components/ui/TonePill';
import {joinDetails} from '../../../shared/utils/text';
import {colors, spacing} from '../../../theme';
import {describeHeader} from '../utils/describeHeader';

interface WorkDayHeaderCardProps {
  workDay: WorkDay;
}

export function WorkDayHeaderCard({workDay}: WorkDayHeaderCardProps): ReactElement {
  const {t} = useTranslation();
  const {activity, cycle, cycleYear, agentName, municipality} = workDay;
  const cycleText = t('terms.cycleOfYear', {cycle, cycleYear});
  const headerTexts = describeHeader(t, workDay).map(({label, value}) => `${label}: ${value}`);
  return (
    <SurfaceCard style={styles.card}>
      <InlineStack>
        <AppText variant="bodyStrong" style={styles.activity}>
          {t(`terms.activities.${activity}`)}
        </AppText>
        <TonePill tone="info" label={ACTIVITY_ABBREVIATIONS[activity]} />
      </InlineStack>
      <View>
        <AppText variant="detail">{joinDetails([cycleText, agentName, municipality])}</AppText>
        {headerTexts.length > 0 && (
          <AppText variant="detail" color={colors.secondaryText}>
            {joinDetails(headerTexts)}
          </AppText>
        )}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  activity: {flex: 1},
});
