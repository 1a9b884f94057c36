import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReadingFormValues} from '../../../../domain/ovitraps/readingSchema';
import {DateTimeField} from '../../../../shared/components/form/DateTimeField';
import {ActionButton} from '../../../../shared/components/ui/ActionButton';
import {spacing} from '../../../../theme';

const DATE_FIELD_NAMES = ['collectedOn', 'installedOn'] as const;

export function ReadingDateFields(): ReactElement {
  const {t} = useTranslation();
  const {setValue} = useFormContext<ReadingFormValues>();
  const installedOn = useWatch<ReadingFormValues, 'installedOn'>({name: 'installedOn'});
  return (
    <>
      <View style={styles.fields}>
        {DATE_FIELD_NAMES.map(name => (
          <View key={name} style={styles.field}>
            <DateTimeField name={name} mode="date" label={t(`ovitraps.reading.${name}`)} />
          </View>
        ))}
      </View>
      {installedOn !== null && (
        <ActionButton
          label={t('ovitraps.reading.clearInstalledOn')}
          variant="text"
          onPress={() => setValue('installedOn', null, {shouldDirty: true, shouldValidate: true})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // With a large system font, the second date wraps to its own line.
  fields: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  field: {flexGrow: 1, maxWidth: '100%'},
});
