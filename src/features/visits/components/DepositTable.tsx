import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DEPOSIT_CATEGORIES} from '../../../domain/codes';
import type {DepositCount} from '../../../domain/records';
import {Columns} from '../../../shared/components/layout/Columns';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {AppText} from '../../../shared/components/ui/AppText';
import {SectionHeading} from '../../../shared/components/ui/SectionHeading';
import {colors, spacing, tones} from '../../../theme';
import {DEPOSIT_COLUMN_WEIGHTS, DepositCountRow} from './DepositCountRow';
import {SeenBeforeIcon} from './SeenBeforeIcon';

interface DepositTableProps {
  /** The counts of the last inspection, whose categories are marked. */
  previousCounts: readonly DepositCount[];
  isDisabled: boolean;
}

export function DepositTable({previousCounts, isDisabled}: DepositTableProps): ReactElement {
  const {t} = useTranslation();
  const legend = previousCounts.length > 0 && (
    <InlineStack gap={spacing.xs}>
      <SeenBeforeIcon />
      <AppText variant="caption" color={colors.secondaryText}>
        {t('visits.deposits.seenBefore')}
      </AppText>
    </InlineStack>
  );
  return (
    <View style={styles.table}>
      <SectionHeading icon="water-outline" title={t('visits.deposits.title')} trailing={legend} />
      <Columns weights={DEPOSIT_COLUMN_WEIGHTS}>
        <View />
        {[t('visits.deposits.inspected'), t('visits.deposits.eliminated')].map(title => (
          <AppText
            key={title}
            variant="captionStrong"
            color={tones.neutral.text}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.columnTitle}
          >
            {title}
          </AppText>
        ))}
      </Columns>
      {DEPOSIT_CATEGORIES.map(category => (
        <DepositCountRow
          key={category}
          category={category}
          isSeenBefore={previousCounts.some(count => count.category === category)}
          isDisabled={isDisabled}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {gap: spacing.xs},
  columnTitle: {textAlign: 'center'},
});
