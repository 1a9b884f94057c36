import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormScrollView} from '../../../shared/components/form/FormScrollView';
import {Screen} from '../../../shared/components/layout/Screen';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {AppText} from '../../../shared/components/ui/AppText';
import {Banner} from '../../../shared/components/ui/Banner';
import type {RouteProps} from '../../../shared/navigation/routes';
import {spacing} from '../../../theme';
import {IdentificationFields} from '../components/IdentificationFields';
import {SetupHero} from '../components/SetupHero';
import {useSetupForm} from '../hooks/useSetupForm';

export function SetupScreen({navigation}: RouteProps<'Setup'>): ReactElement {
  const {t} = useTranslation();
  const {form, submitForm, isSaving} = useSetupForm();
  return (
    <Screen
      hasHero
      background="surface"
      footer={
        <>
          <ActionButton label={t('setup.start')} isBusy={isSaving} onPress={submitForm} />
          <ActionButton
            label={t('setup.restore')}
            variant="secondary"
            onPress={() => navigation.navigate('Import')}
          />
        </>
      }
    >
      <FormScrollView contentStyle={null}>
        <SetupHero />
        <View style={styles.fields}>
          <AppText variant="title" role="heading">
            {t('setup.heading')}
          </AppText>
          <FormProvider {...form}>
            <IdentificationFields />
          </FormProvider>
          <Banner icon="shield-checkmark-outline" tone="neutral" message={t('setup.privacyNote')} />
        </View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md, padding: spacing.lg},
});
