import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../shared/components/form/TextField';
import {Columns} from '../../../shared/components/layout/Columns';
import {ProductSuggestions} from './ProductSuggestions';
import {RowErrors} from './RowErrors';

export const TREATMENT_COLUMN_WEIGHTS = [3, 2];

const FIELD_NAMES = {
  larvicide: {product: 'treatment.larvicideProduct', quantity: 'treatment.larvicideGrams'},
  adulticide: {product: 'treatment.adulticideProduct', quantity: 'treatment.adulticideLoads'},
};

interface ProductFieldsProps {
  kind: keyof typeof FIELD_NAMES;
  suggestions: readonly string[];
  isDisabled: boolean;
}

export function ProductFields({kind, suggestions, isDisabled}: ProductFieldsProps): ReactElement {
  const {t} = useTranslation();
  const names = FIELD_NAMES[kind];
  return (
    <>
      <Columns weights={TREATMENT_COLUMN_WEIGHTS}>
        <TextField
          name={names.product}
          label={t(`visits.treatment.${kind}.product`)}
          placeholder={t('visits.treatment.productPlaceholder')}
          nextFieldName={names.quantity}
          isDisabled={isDisabled}
          isErrorTextHidden
        />
        <TextField
          name={names.quantity}
          label={t('visits.treatment.quantity')}
          accessibilityLabel={t(`visits.treatment.${kind}.quantity`)}
          unit={t(`visits.treatment.${kind}.unit`)}
          placeholder="0"
          inputMode="decimal"
          selectTextOnFocus
          isDisabled={isDisabled}
          isErrorTextHidden
        />
      </Columns>
      <RowErrors names={[names.product, names.quantity]} />
      {!isDisabled && <ProductSuggestions name={names.product} suggestions={suggestions} />}
    </>
  );
}
