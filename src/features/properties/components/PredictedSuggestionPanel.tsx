import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_TEXT_LENGTH} from '../../../config/limits';
import type {PropertyFormValues} from '../../../domain/properties/propertySchema';
import {inputStyles} from '../../../shared/components/form/inputStyles';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {AppText} from '../../../shared/components/ui/AppText';
import {AppTextInput} from '../../../shared/components/ui/AppTextInput';
import {Icon} from '../../../shared/components/ui/Icon';
import {Touchable} from '../../../shared/components/ui/Touchable';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {joinDetails} from '../../../shared/utils/text';
import {colors, sizes, spacing, typography} from '../../../theme';
import type {SuggestionActions} from '../hooks/useSuggestionActions';
import {CompleteBlockChip} from './CompleteBlockChip';
import {PropertyTypeChip} from './PropertyTypeChip';
import {QuickVisitButtons} from './QuickVisitButtons';

/** Holds five digits with the system font at 130%. */
const NUMBER_INPUT_WIDTH = 96;

interface PredictedSuggestionPanelProps {
  predictedValues: PropertyFormValues;
  actions: SuggestionActions;
}

export function PredictedSuggestionPanel({
  predictedValues,
  actions,
}: PredictedSuggestionPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [values, setValues] = useState(predictedValues);
  return (
    <>
      <InlineStack>
        <Touchable
          aria-label={t('properties.bar.editAddress')}
          accessibilityHint={values.street}
          onPress={() => navigation.navigate('PropertyForm', {prefill: values})}
          style={styles.address}
        >
          <AppText variant="caption" color={colors.secondaryText}>
            {joinDetails([
              t('properties.form.newTitle'),
              t('terms.namedBlock', {block: values.block}),
            ])}
          </AppText>
          <AppText variant="title" numberOfLines={2}>
            {values.street}
          </AppText>
          <InlineStack gap={spacing.xs}>
            <Icon name="create-outline" size={sizes.smallIcon} color={colors.primary} />
            <AppText variant="label" color={colors.primary}>
              {t('properties.bar.editAddress')}
            </AppText>
          </InlineStack>
        </Touchable>
        <AppTextInput
          aria-label={t('properties.bar.number')}
          placeholder={t('properties.bar.numberPlaceholder')}
          value={values.number}
          onChangeText={number => setValues({...values, number})}
          maxLength={MAX_TEXT_LENGTH}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          style={[inputStyles.box, styles.numberInput]}
        />
      </InlineStack>
      <View style={styles.chips}>
        <PropertyTypeChip value={values.type} onChange={type => setValues({...values, type})} />
        <CompleteBlockChip block={values.block} actions={actions} />
      </View>
      <QuickVisitButtons
        target={{values}}
        actions={actions}
        isTargetValid={values.number.trim() !== ''}
      />
    </>
  );
}

const styles = StyleSheet.create({
  address: {flex: 1},
  numberInput: {
    width: NUMBER_INPUT_WIDTH,
    paddingHorizontal: spacing.xs,
    textAlign: 'center',
    fontSize: typography.counter.fontSize,
    fontWeight: typography.counter.fontWeight,
    color: colors.text,
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
  },
});
