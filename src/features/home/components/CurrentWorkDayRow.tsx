import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {HomeSummary} from '../../../database/repositories/homeRepository';
import {ACTIVITY_ABBREVIATIONS} from '../../../domain/codes';
import type {LocalDate} from '../../../domain/dates';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {AppText} from '../../../shared/components/ui/AppText';
import {Icon} from '../../../shared/components/ui/Icon';
import {TonePill} from '../../../shared/components/ui/TonePill';
import {Touchable} from '../../../shared/components/ui/Touchable';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {colors, spacing} from '../../../theme';
import {BlockProgressSummary} from './BlockProgressSummary';

interface CurrentWorkDayRowProps {
  today: LocalDate;
  summary: HomeSummary;
  onPress(): void;
}

/** The work day that new visits go to, or the invitation to open one. */
export function CurrentWorkDayRow({
  today,
  summary: {currentWorkDay, blockProgress, totals},
  onPress,
}: CurrentWorkDayRowProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const hasVisitsToday = totals.visitCount > 0;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <InlineStack>
        <View style={styles.texts}>
          <AppText variant="detail" color={colors.secondaryText}>
            {formatLocalizedDate(today, 'longWeekday', language)}
          </AppText>
          <AppText variant="title" numberOfLines={3}>
            {currentWorkDay?.neighbourhood ?? t('home.openWorkDay')}
          </AppText>
        </View>
        {currentWorkDay && (
          <TonePill tone="info" label={ACTIVITY_ABBREVIATIONS[currentWorkDay.activity]} />
        )}
        <Icon name="chevron-forward" color={colors.secondaryText} />
      </InlineStack>
      {blockProgress && <BlockProgressSummary progress={blockProgress} />}
      {!(hasVisitsToday && blockProgress) && (
        <InlineStack>
          <Icon name="walk-outline" color={colors.secondaryText} />
          <AppText variant="detail" color={colors.secondaryText} style={styles.texts}>
            {hasVisitsToday && currentWorkDay
              ? t('terms.visitCount', {count: currentWorkDay.visitCount})
              : t('home.noVisits')}
          </AppText>
        </InlineStack>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md},
  texts: {flex: 1},
});
