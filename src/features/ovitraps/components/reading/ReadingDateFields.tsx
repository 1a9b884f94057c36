import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ReadingFormValues} from '../../../../domain/ovitraps/readingSchema';
import {DateTimeField} from '../../../../shared/components/form/DateTimeField';
import {Columns} from '../../../../shared/components/layout/Columns';
import {ActionButton} from '../../../../shared/components/ui/ActionButton';

export function ReadingDateFields(): ReactElement {
  const {t} = useTranslation();
  const {setValue} = useFormContext<ReadingFormValues>();
  const installedOn = useWatch<ReadingFormValues, 'installedOn'>({name: 'installedOn'});
  return (
    <>
      <Columns>
        <DateTimeField name="collectedOn" mode="date" label={t('ovitraps.reading.collectedOn')} />
        <DateTimeField name="installedOn" mode="date" label={t('ovitraps.reading.installedOn')} />
      </Columns>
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
