import {useState, type ReactElement} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LOCALITY_TYPES} from '../../../domain/codes';
import {LOCALITY_FIELD_NAMES} from '../../../domain/work-days/workDayPrefill';
import type {WorkDayFormValues} from '../../../domain/work-days/workDaySchema';
import {ChoiceField} from '../../../shared/components/form/ChoiceField';
import {TextField} from '../../../shared/components/form/TextField';
import {Columns} from '../../../shared/components/layout/Columns';
import {AppText} from '../../../shared/components/ui/AppText';
import {Icon} from '../../../shared/components/ui/Icon';
import {IconTile} from '../../../shared/components/ui/IconTile';
import {Touchable} from '../../../shared/components/ui/Touchable';
import {joinDetails} from '../../../shared/utils/text';
import {colors, sizes, spacing} from '../../../theme';
import {describeHeader} from '../utils/describeHeader';

/** Collapsed to a summary of its values until it is pressed or holds an error. */
export function OptionalHeaderFields(): ReactElement {
  const {t} = useTranslation();
  const values = useWatch<WorkDayFormValues>();
  const {errors} = useFormState<WorkDayFormValues>();
  const [isOpened, setIsOpened] = useState(false);
  const isExpanded = isOpened || LOCALITY_FIELD_NAMES.some(name => errors[name]);
  const summary = joinDetails(describeHeader(t, values).map(entry => entry.value));
  const blankOption = {value: null, label: t('workDays.header.blank')};
  return (
    <>
      <Touchable
        aria-label={t('workDays.header.title')}
        aria-expanded={isExpanded}
        onPress={() => setIsOpened(!isOpened)}
        style={styles.toggle}
      >
        <IconTile icon="document-text-outline" tone="warning" />
        <View style={styles.texts}>
          <AppText variant="bodyMedium">{t('workDays.header.title')}</AppText>
          <AppText variant="detail" color={colors.secondaryText} numberOfLines={2}>
            {(!isExpanded && summary) || t('workDays.header.hint')}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.secondaryText} />
      </Touchable>
      {isExpanded && (
        <>
          <Columns>
            <TextField
              name="localityCode"
              label={t('workDays.header.localityCode')}
              autoCapitalize="characters"
              nextFieldName="localityCategory"
            />
            <TextField
              name="localityCategory"
              label={t('workDays.header.localityCategory')}
              nextFieldName="zone"
            />
          </Columns>
          <Columns>
            <TextField name="zone" label={t('workDays.header.zone')} nextFieldName="stratum" />
            <TextField name="stratum" label={t('workDays.header.stratum')} />
          </Columns>
          <ChoiceField<string | null>
            name="localityType"
            label={t('workDays.header.localityType')}
            options={[
              ...LOCALITY_TYPES.map(value => ({
                value,
                label: t(`workDays.header.localityTypes.${value}`),
              })),
              blankOption,
            ]}
          />
          <ChoiceField<boolean | null>
            name="isLocalityCompleted"
            label={t('workDays.header.isLocalityCompleted')}
            options={[
              {value: true, label: t('workDays.header.yes')},
              {value: false, label: t('workDays.header.no')},
              blankOption,
            ]}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
});
