import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatStreetAddress} from '../../../domain/addresses';
import type {LocalDate} from '../../../domain/dates';
import {isSameCycleActivity, type CycleActivity} from '../../../domain/properties/coverage';
import type {PropertyListItem} from '../../../domain/properties/propertyList';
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
import {formatAttempt, formatLocation, formatVisitTime} from '../utils/rowFormats';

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
    const {property, lastVisit, recoveryAttempts, isDue} = item;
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
          <View style={styles.summary}>
            <View style={styles.fill}>
              <AppText variant={isSuggested ? 'bodyStrong' : 'bodyMedium'}>
                {formatStreetAddress(property)}
              </AppText>
              <AppText variant="caption" color={colors.secondaryText}>
                {joinDetails([
                  t(`terms.propertyTypes.${property.type}`),
                  lastVisit && formatVisitTime(lastVisit, today, language),
                ])}
              </AppText>
            </View>
            <View style={styles.pills}>
              <VisitResultPill
                result={lastVisit?.result ?? null}
                isMuted={isEarlierResult && lastVisit.result !== 'POSITIVE'}
              />
              {isDue && <TonePill tone="info" icon="alarm" label={t('properties.list.due')} />}
            </View>
          </View>
          <AppText variant="caption" color={colors.secondaryText}>
            {formatLocation(t, property, language)}
          </AppText>
          {recoveryAttempts.map(attempt => (
            <AppText key={attempt.id} variant="captionStrong" color={tones.warning.text}>
              {formatAttempt(t, attempt, language)}
            </AppText>
          ))}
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
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderLeftWidth: spacing.xs,
    borderLeftColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  suggestedRow: {borderLeftColor: colors.primary},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  pills: {alignItems: 'flex-end', gap: spacing.xs},
});
