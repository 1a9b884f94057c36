import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DEPOSIT_CATEGORIES, type DepositCategory} from '../../../domain/codes';
import {listCountedCategories} from '../../../domain/visits/typedFindings';
import {LabeledField} from '../../../shared/components/form/LabeledField';
import {Chip} from '../../../shared/components/ui/Chip';
import {useFormField} from '../../../shared/hooks/useFormField';
import {joinDetails} from '../../../shared/utils/text';
import {spacing} from '../../../theme';

interface SampleCategoryFieldProps {
  sampleIndex: number;
  onChange(category: DepositCategory | null): void;
}

/** Offers the categories that have a count first. Pressing the selected one clears it. */
export function SampleCategoryField({
  sampleIndex,
  onChange,
}: SampleCategoryFieldProps): ReactElement {
  const {t} = useTranslation();
  const field = useFormField<DepositCategory | null>(`samples.${sampleIndex}.depositCategory`);
  const countedCategories = useWatch({name: 'deposits', compute: listCountedCategories});
  const [isExpanded, setIsExpanded] = useState(countedCategories.length === 0);
  const categories = DEPOSIT_CATEGORIES.filter(
    category => isExpanded || category === field.value || countedCategories.includes(category),
  );
  const label = t('visits.samples.depositCategory');

  function toggleCategory(category: DepositCategory): void {
    const newCategory = category === field.value ? null : category;
    field.onChange(newCategory);
    onChange(newCategory);
  }

  return (
    <LabeledField
      ref={field.containerRef}
      label={joinDetails([label, field.value && t(`terms.depositCategories.${field.value}`)])}
      errorText={field.errorText}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {categories.map(category => (
          <Chip
            key={category}
            role="radio"
            label={category}
            accessibilityLabel={joinDetails([category, t(`terms.depositCategories.${category}`)])}
            isSelected={category === field.value}
            onPress={() => toggleCategory(category)}
          />
        ))}
        {categories.length < DEPOSIT_CATEGORIES.length && (
          <Chip label={t('visits.samples.otherCategories')} onPress={() => setIsExpanded(true)} />
        )}
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
