import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DepositCategory} from '../../../domain/codes';
import {Columns} from '../../../shared/components/layout/Columns';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {AppText} from '../../../shared/components/ui/AppText';
import {DepositIcon} from '../../../shared/components/ui/DepositIcon';
import {joinDetails} from '../../../shared/utils/text';
import {colors, spacing} from '../../../theme';
import {CountField} from './CountField';
import {RowErrors} from './RowErrors';
import {SeenBeforeIcon} from './SeenBeforeIcon';

export const DEPOSIT_COLUMN_WEIGHTS = [3, 4, 4];

interface DepositCountRowProps {
  category: DepositCategory;
  isSeenBefore: boolean;
  isDisabled: boolean;
}

export function DepositCountRow({
  category,
  isSeenBefore,
  isDisabled,
}: DepositCountRowProps): ReactElement {
  const {t} = useTranslation();
  const inspectedName = `deposits.${category}.inspectedCount`;
  const eliminatedName = `deposits.${category}.eliminatedCount`;
  const accessibilityLabel = joinDetails([
    category,
    t(`terms.depositCategoryDescriptions.${category}`),
    isSeenBefore && t('visits.deposits.seenBefore'),
  ]);
  return (
    <>
      <Columns weights={DEPOSIT_COLUMN_WEIGHTS}>
        <View accessible aria-label={accessibilityLabel} style={styles.category}>
          <InlineStack gap={spacing.xs}>
            <DepositIcon category={category} />
            <AppText variant="bodyStrong">{category}</AppText>
            {isSeenBefore && <SeenBeforeIcon />}
          </InlineStack>
          <AppText variant="caption" color={colors.secondaryText}>
            {t(`terms.depositCategories.${category}`)}
          </AppText>
        </View>
        <CountField
          name={inspectedName}
          label={t('visits.deposits.inspectedCount', {category})}
          isDisabled={isDisabled}
        />
        <CountField
          name={eliminatedName}
          label={t('visits.deposits.eliminatedCount', {category})}
          isDisabled={isDisabled}
        />
      </Columns>
      <RowErrors names={[inspectedName, eliminatedName]} />
    </>
  );
}

const styles = StyleSheet.create({
  category: {flexGrow: 1, justifyContent: 'center', marginRight: -spacing.xs},
});
