import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormScrollView} from '../../../shared/components/form/FormScrollView';
import {TextField} from '../../../shared/components/form/TextField';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {Banner} from '../../../shared/components/ui/Banner';
import {IdentificationFields} from '../../setup';
import {CorrectionOfferDialog} from '../components/CorrectionOfferDialog';
import {useIdentificationForm} from '../hooks/useIdentificationForm';

export function IdentificationScreen(): ReactElement {
  const {t} = useTranslation();
  const {
    form,
    submitForm,
    isSaving,
    correctableWorkDayCount,
    answerCorrectionOffer,
    dismissCorrectionOffer,
  } = useIdentificationForm();
  return (
    <Screen
      background="surface"
      header={<ScreenHeader title={t('settings.identification.title')} />}
      footer={
        <ActionButton label={t('common.actions.save')} isBusy={isSaving} onPress={submitForm} />
      }
    >
      <FormProvider {...form}>
        <FormScrollView>
          <IdentificationFields />
          <TextField
            name="stateCode"
            label={t('common.optionalLabel', {label: t('settings.identification.stateCode')})}
            autoCapitalize="characters"
          />
          <Banner
            icon="document-text-outline"
            tone="neutral"
            message={t('settings.identification.note')}
          />
        </FormScrollView>
      </FormProvider>
      {correctableWorkDayCount > 0 && (
        <CorrectionOfferDialog
          workDayCount={correctableWorkDayCount}
          onAnswer={answerCorrectionOffer}
          onDismiss={dismissCorrectionOffer}
        />
      )}
    </Screen>
  );
}
