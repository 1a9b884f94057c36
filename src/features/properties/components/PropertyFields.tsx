import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PropertyFormData} from '../../../database/repositories/propertyFormRepository';
import {ChoiceField} from '../../../shared/components/form/ChoiceField';
import {TextField} from '../../../shared/components/form/TextField';
import {Columns} from '../../../shared/components/layout/Columns';
import {listPropertyTypeOptions} from '../utils/listPropertyTypeOptions';
import {AddressCodeField} from './AddressCodeField';
import {StreetField} from './StreetField';

interface PropertyFieldsProps {
  data: PropertyFormData;
}

export function PropertyFields({
  data: {initialValues, neighbourhoods},
}: PropertyFieldsProps): ReactElement {
  const {t} = useTranslation();
  const hasStreet = initialValues.street !== '';
  return (
    <>
      <StreetField hasAutoFocus={!hasStreet} />
      <Columns>
        <AddressCodeField
          name="number"
          label={t('properties.form.number')}
          placeholder={t('properties.form.numberPlaceholder')}
          autoFocus={hasStreet && initialValues.number === ''}
          nextFieldName="complement"
        />
        <TextField
          name="complement"
          label={t('properties.form.complement')}
          placeholder={t('properties.form.optional')}
          nextFieldName="neighbourhood"
        />
      </Columns>
      <TextField
        name="neighbourhood"
        label={t('terms.neighbourhood')}
        suggestions={neighbourhoods}
        nextFieldName="block"
      />
      <Columns>
        <AddressCodeField name="block" label={t('terms.block')} nextFieldName="side" />
        <AddressCodeField
          name="side"
          label={t('properties.form.side')}
          placeholder={t('properties.form.optional')}
          nextFieldName="residentCount"
        />
        <TextField
          name="residentCount"
          label={t('properties.form.residentCount')}
          placeholder={t('properties.form.optional')}
          inputMode="numeric"
        />
      </Columns>
      <ChoiceField
        name="type"
        label={t('properties.form.type')}
        options={listPropertyTypeOptions(t)}
      />
    </>
  );
}
