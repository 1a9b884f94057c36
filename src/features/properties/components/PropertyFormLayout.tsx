import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PropertyFormData} from '../../../database/repositories/propertyFormRepository';
import {FormScrollView} from '../../../shared/components/form/FormScrollView';
import {Columns} from '../../../shared/components/layout/Columns';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {Banner} from '../../../shared/components/ui/Banner';
import {usePropertyForm} from '../hooks/usePropertyForm';
import {DuplicateAddressBanner} from './DuplicateAddressBanner';
import {PropertyFields} from './PropertyFields';
import {PropertyLocationField} from './PropertyLocationField';

interface PropertyFormLayoutProps {
  title: string;
  data: PropertyFormData;
}

export function PropertyFormLayout({title, data}: PropertyFormLayoutProps): ReactElement {
  const {t} = useTranslation();
  const {form, isSaving, submitForm, openDuplicate, refreshLocation} = usePropertyForm(data);
  const buttons = data.storedProperty ? (
    <ActionButton
      label={t('common.actions.save')}
      isBusy={isSaving}
      onPress={() => submitForm('CLOSE')}
    />
  ) : (
    <Columns weights={[1, 2]}>
      <ActionButton
        label={t('common.actions.save')}
        variant="secondary"
        isDisabled={isSaving}
        onPress={() => submitForm('CLOSE')}
      />
      <ActionButton
        label={t('properties.form.saveAndVisit')}
        isBusy={isSaving}
        onPress={() => submitForm('VISIT')}
      />
    </Columns>
  );
  return (
    <FormProvider {...form}>
      <Screen
        background="surface"
        header={<ScreenHeader title={title} />}
        footer={
          <>
            <DuplicateAddressBanner propertyId={data.storedProperty?.id} onOpen={openDuplicate} />
            {buttons}
          </>
        }
      >
        <FormScrollView>
          {data.isResumed && (
            <Banner icon="create-outline" tone="info" message={t('visits.notices.resumed')} />
          )}
          <PropertyFields data={data} />
          <PropertyLocationField onCapture={refreshLocation} />
        </FormScrollView>
      </Screen>
    </FormProvider>
  );
}
