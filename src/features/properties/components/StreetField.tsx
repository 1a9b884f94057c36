import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {listStreets} from '../../../database/repositories/propertyRepository';
import type {PropertyFormValues} from '../../../domain/properties/propertySchema';
import {TextField} from '../../../shared/components/form/TextField';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';

interface StreetFieldProps {
  hasAutoFocus: boolean;
}

/** Suggests the streets of the neighbourhood that the form holds. */
export function StreetField({hasAutoFocus}: StreetFieldProps): ReactElement {
  const {t} = useTranslation();
  const neighbourhood = useWatch<PropertyFormValues, 'neighbourhood'>({name: 'neighbourhood'});
  const streetsQuery = useDatabaseQuery(['streets', neighbourhood], database =>
    listStreets(database, neighbourhood),
  );
  return (
    <TextField
      name="street"
      label={t('properties.form.street')}
      suggestions={streetsQuery.data}
      autoFocus={hasAutoFocus}
      selectTextOnFocus
      nextFieldName="number"
    />
  );
}
