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
  const isNew = data.storedProperty === null;
  return (
    <FormProvider {...form}>
      <Screen
        background="surface"
        header={<ScreenHeader title={title} />}
        footer={
          <>
            <DuplicateAddressBanner propertyId={data.storedProperty?.id} onOpen={openDuplicate} />
            <Columns weights={[1, 2]}>
              <ActionButton
                label={t('common.actions.save')}
                variant={isNew ? 'secondary' : 'primary'}
                isBusy={isSaving && !isNew}
                isDisabled={isSaving && isNew}
                onPress={() => submitForm('CLOSE')}
              />
              {isNew && (
                <ActionButton
                  label={t('properties.form.saveAndVisit')}
                  isBusy={isSaving}
                  onPress={() => submitForm('VISIT')}
                />
              )}
            </Columns>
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
