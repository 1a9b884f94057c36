import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatStreetAddress} from '../../../domain/addresses';
import type {LocalDate} from '../../../domain/dates';
import {isSameCycleActivity, type CycleActivity} from '../../../domain/properties/coverage';
import type {PropertyListItem} from '../../../domain/properties/propertyList';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {PROPERTY_TYPE_ICONS} from '../../../shared/components/records/propertyTypeIcons';
import {VisitResultPill} from '../../../shared/components/records/VisitResultPill';
import {AppText} from '../../../shared/components/ui/AppText';
import {Icon} from '../../../shared/components/ui/Icon';
import {TonePill} from '../../../shared/components/ui/TonePill';
import {Touchable} from '../../../shared/components/ui/Touchable';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {joinDetails} from '../../../shared/utils/text';
import {colors, sizes, spacing, tones} from '../../../theme';
import {formatLocation, formatVisitSummary, formatVisitTime} from '../utils/rowFormats';

interface PropertyListRowProps {
  item: PropertyListItem;
  today: LocalDate;
  cycleActivity: CycleActivity | null;
  isSuggested: boolean;
}

export const PropertyListRow = memo(
  ({item, today, cycleActivity, isSuggested}: PropertyListRowProps): ReactElement => {
    const {t} = useTranslation();
    const language = useLanguage();
    const navigation = useAppNavigation();
    const {property, lastVisit, matchingVisits, isDue} = item;
    const isEarlierResult =
      lastVisit !== null &&
      cycleActivity !== null &&
      !isSameCycleActivity(lastVisit, cycleActivity);
    return (
      <Touchable
        aria-selected={isSuggested}
        onPress={() => navigation.navigate('PropertyDetail', {propertyId: property.id})}
        style={[styles.row, isSuggested && styles.suggestedRow]}
      >
        <Icon name={PROPERTY_TYPE_ICONS[property.type]} size={sizes.largeIcon} />
        <View style={styles.fill}>
          <AppText variant={isSuggested ? 'bodyStrong' : 'bodyMedium'}>
            {formatStreetAddress(property)}
          </AppText>
          <InlineStack gap={spacing.xs} style={styles.resultLine}>
            <AppText variant="caption" color={colors.secondaryText} style={styles.fill}>
              {joinDetails([
                t(`terms.propertyTypes.${property.type}`),
                lastVisit && formatVisitTime(lastVisit, today, language),
              ])}
            </AppText>
            <VisitResultPill
              result={lastVisit?.result ?? null}
              isMuted={isEarlierResult && lastVisit.result !== 'POSITIVE'}
            />
          </InlineStack>
          <AppText variant="caption" color={colors.secondaryText}>
            {formatLocation(t, property, language)}
          </AppText>
          {matchingVisits.map(visit => (
            <AppText
              key={visit.id}
              variant="captionStrong"
              color={visit.result === 'POSITIVE' ? tones.danger.text : tones.warning.text}
            >
              {formatVisitSummary(t, visit, language)}
            </AppText>
          ))}
          {isDue && <TonePill tone="info" icon="alarm" label={t('properties.list.due')} />}
        </View>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderLeftWidth: spacing.xs,
    borderLeftColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  suggestedRow: {borderLeftColor: colors.primary},
  fill: {flex: 1},
  resultLine: {marginTop: spacing.xxs, marginBottom: spacing.xs},
});
