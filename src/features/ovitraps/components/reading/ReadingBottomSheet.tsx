import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {READING_STATUSES} from '../../../../domain/codes';
import {ChoiceField} from '../../../../shared/components/form/ChoiceField';
import {FormScrollView} from '../../../../shared/components/form/FormScrollView';
import {Columns} from '../../../../shared/components/layout/Columns';
import {BottomSheet} from '../../../../shared/components/overlay/BottomSheet';
import {ActionButton} from '../../../../shared/components/ui/ActionButton';
import {TonePill} from '../../../../shared/components/ui/TonePill';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {colors, spacing} from '../../../../theme';
import {useReadingForm, type ReadingFormOptions} from '../../hooks/useReadingForm';
import {formatOvitrapLocation} from '../../utils/ovitrapTexts';
import {DeleteReadingButton} from './DeleteReadingButton';
import {EggCountField} from './EggCountField';
import {ReadingDateFields} from './ReadingDateFields';

export function ReadingBottomSheet(props: ReadingFormOptions): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {reading, onClose} = props;
  const {form, currentOvitrap, savedMessage, savingMode, submitForm, requestClose} =
    useReadingForm(props);
  const primaryMode = reading ? 'CLOSE' : 'NEXT';
  return (
    <BottomSheet
      title={t('ovitraps.reading.title', {code: currentOvitrap.code})}
      subtitle={formatOvitrapLocation(currentOvitrap, language)}
      onClose={requestClose}
    >
      <FormProvider {...form}>
        <FormScrollView contentStyle={styles.fields}>
          {savedMessage !== null && (
            <TonePill icon="checkmark" tone="success" label={savedMessage} />
          )}
          <EggCountField ovitrapId={currentOvitrap.id} />
          <ChoiceField
            name="status"
            label={t('ovitraps.reading.status')}
            options={READING_STATUSES.map(value => ({
              value,
              label: t(`ovitraps.statuses.${value}`),
            }))}
          />
          <ReadingDateFields />
        </FormScrollView>
      </FormProvider>
      <View style={styles.actions}>
        <Columns weights={reading ? [1, 1] : [1, 2]}>
          {reading ? (
            <DeleteReadingButton reading={reading} onDeleted={onClose} />
          ) : (
            <ActionButton
              label={t('common.actions.save')}
              variant="secondary"
              isBusy={savingMode === 'CLOSE'}
              onPress={() => submitForm('CLOSE')}
            />
          )}
          <ActionButton
            label={reading ? t('common.actions.save') : t('ovitraps.reading.saveAndNext')}
            isBusy={savingMode === primaryMode}
            onPress={() => submitForm(primaryMode)}
          />
        </Columns>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
  actions: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
