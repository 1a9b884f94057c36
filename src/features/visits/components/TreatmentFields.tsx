import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionHeading} from '../../../shared/components/ui/SectionHeading';
import {ProductFields} from './ProductFields';
import {TreatedCountRow} from './TreatedCountRow';

interface TreatmentFieldsProps {
  larvicideProducts: readonly string[];
  adulticideProducts: readonly string[];
  isDisabled: boolean;
}

export function TreatmentFields({
  larvicideProducts,
  adulticideProducts,
  isDisabled,
}: TreatmentFieldsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeading icon="medkit-outline" title={t('visits.treatment.title')} />
      <ProductFields kind="larvicide" suggestions={larvicideProducts} isDisabled={isDisabled} />
      <TreatedCountRow isDisabled={isDisabled} />
      <ProductFields kind="adulticide" suggestions={adulticideProducts} isDisabled={isDisabled} />
    </>
  );
}
