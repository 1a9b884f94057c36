import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {OvitrapWithProperty} from '../../../../database/repositories/ovitrapRepository';
import {FormScrollView} from '../../../../shared/components/form/FormScrollView';
import {TextField} from '../../../../shared/components/form/TextField';
import {Screen} from '../../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../../shared/components/layout/ScreenHeader';
import {ActionButton} from '../../../../shared/components/ui/ActionButton';
import {SectionHeading} from '../../../../shared/components/ui/SectionHeading';
import {SegmentedControl} from '../../../../shared/components/ui/SegmentedControl';
import {spacing} from '../../../../theme';
import {COORDINATE_SOURCES, useOvitrapForm} from '../../hooks/useOvitrapForm';
import {CoordinateFields} from './CoordinateFields';
import {PropertyField} from './PropertyField';

interface OvitrapFormProps {
  title: string;
  /** Null for a new ovitrap. */
  ovitrap: OvitrapWithProperty | null;
}

export function OvitrapForm({title, ovitrap}: OvitrapFormProps): ReactElement {
  const {t} = useTranslation();
  const state = useOvitrapForm(ovitrap);
  return (
    <Screen
      background="surface"
      header={<ScreenHeader title={title} />}
      footer={
        <ActionButton
          label={t('ovitraps.form.save')}
          isBusy={state.isSaving}
          onPress={state.submitForm}
        />
      }
    >
      <FormProvider {...state.form}>
        <FormScrollView>
          <TextField name="code" label={t('ovitraps.form.code')} autoCapitalize="characters" />
          <PropertyField property={state.property} onChange={state.selectProperty} />
          <View style={styles.location}>
            <SectionHeading icon="location-outline" title={t('ovitraps.form.location')} />
            <SegmentedControl
              label={t('ovitraps.form.location')}
              options={COORDINATE_SOURCES.map(value => ({
                value,
                label: t(`ovitraps.form.sources.${value}`),
              }))}
              value={state.source}
              onChange={state.selectSource}
            />
            <CoordinateFields
              source={state.source}
              property={state.property}
              onRefreshLocation={state.refreshLocation}
            />
          </View>
        </FormScrollView>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  location: {gap: spacing.md, marginTop: spacing.md},
});
