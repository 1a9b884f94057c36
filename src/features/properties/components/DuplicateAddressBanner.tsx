import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {findPropertyByAddress} from '../../../database/repositories/propertyRepository';
import type {PropertyFormValues} from '../../../domain/properties/propertySchema';
import {Banner} from '../../../shared/components/ui/Banner';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';

interface DuplicateAddressBannerProps {
  /** The property being edited, which is no duplicate of itself. */
  propertyId: string | undefined;
  onOpen(duplicateId: string): void;
}

export function DuplicateAddressBanner({
  propertyId,
  onOpen,
}: DuplicateAddressBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const {control} = useFormContext<PropertyFormValues>();
  const [neighbourhood, block, street, number, complement] = useWatch({
    control,
    name: ['neighbourhood', 'block', 'street', 'number', 'complement'],
  });
  const address = {neighbourhood, block, street, number, complement};
  const {data: duplicate} = useDatabaseQuery(['duplicateAddress', address, propertyId], database =>
    findPropertyByAddress(database, address, propertyId),
  );
  if (!duplicate) {
    return null;
  }
  return (
    <Banner
      icon="copy-outline"
      tone="warning"
      message={t('properties.form.duplicate')}
      onPress={() => onOpen(duplicate.id)}
    />
  );
}
