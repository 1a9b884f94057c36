import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatStreetAddress} from '../../../domain/addresses';
import type {VisitWithProperty} from '../../../domain/records';
import {getVisitResult} from '../../../domain/visits/visitMeasures';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {VisitResultPill} from '../../../shared/components/records/VisitResultPill';
import {AppText} from '../../../shared/components/ui/AppText';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {Touchable} from '../../../shared/components/ui/Touchable';
import {joinDetails} from '../../../shared/utils/text';
import {colors, spacing} from '../../../theme';

interface WorkDayVisitRowProps {
  visit: VisitWithProperty;
  onPress(): void;
  onMenuPress(): void;
}

export function WorkDayVisitRow({visit, onPress, onMenuPress}: WorkDayVisitRowProps): ReactElement {
  const {t} = useTranslation();
  const address = formatStreetAddress(visit.property);
  return (
    <InlineStack gap={0} style={styles.row}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <AppText variant="bodyMedium">{address}</AppText>
        <View style={styles.details}>
          <AppText variant="detail" color={colors.secondaryText}>
            {joinDetails([
              visit.entryTime,
              t('terms.namedBlock', {block: visit.property.block}),
              visit.visitType === 'RECOVERY' && t('terms.visitTypes.RECOVERY'),
            ])}
          </AppText>
          <VisitResultPill result={getVisitResult(visit)} />
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        color={colors.secondaryText}
        label={t('workDays.visitActions.label', {address})}
        onPress={onMenuPress}
      />
    </InlineStack>
  );
}

const styles = StyleSheet.create({
  row: {backgroundColor: colors.surface},
  summary: {flex: 1, gap: spacing.xxs, paddingLeft: spacing.lg, paddingVertical: spacing.md},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
