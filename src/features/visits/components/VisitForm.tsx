import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitFormSnapshot} from '../../../database/repositories/visitFormRepository';
import {formatStreetAddress} from '../../../domain/addresses';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {CurrentLocationPill} from '../../../shared/components/location/CurrentLocationPill';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {joinDetails} from '../../../shared/utils/text';
import {useVisitForm} from '../hooks/useVisitForm';
import {VisitFields} from './VisitFields';

/** The header would cut a longer title before the house number. */
const MAX_TITLE_LENGTH = 32;

interface VisitFormProps {
  snapshot: VisitFormSnapshot;
}

export function VisitForm({snapshot}: VisitFormProps): ReactElement {
  const {t} = useTranslation();
  const {form, submitForm, isSaving, confirmDeletion, refreshLocation} = useVisitForm(snapshot);
  const {property, storedVisit, presetLocation} = snapshot;
  const address = formatStreetAddress(property);
  const isLongAddress = address.length > MAX_TITLE_LENGTH;

  const header = (
    <ScreenHeader
      title={isLongAddress ? property.street : address}
      subtitle={joinDetails([
        isLongAddress && t('visits.houseNumber', {number: property.number}),
        isLongAddress && property.complement,
        t('terms.namedBlock', {block: property.block}),
        t(`terms.propertyTypes.${property.type}`),
      ])}
      actions={
        storedVisit ? (
          <IconButton
            icon="trash-outline"
            label={t('visits.deletion.action')}
            onPress={confirmDeletion}
          />
        ) : (
          presetLocation === null && <CurrentLocationPill onPress={refreshLocation} />
        )
      }
    />
  );
  return (
    <Screen
      header={header}
      footer={<ActionButton label={t('visits.save')} isBusy={isSaving} onPress={submitForm} />}
    >
      <VisitFields form={form} snapshot={snapshot} />
    </Screen>
  );
}
