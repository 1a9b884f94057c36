import {memo, type ReactElement} from 'react';
import {FormProvider, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VisitFormSnapshot} from '../../../database/repositories/visitFormRepository';
import {isVisitPending} from '../../../domain/visits/visitMeasures';
import type {VisitFormValues} from '../../../domain/visits/visitSchema';
import {DateTimeField} from '../../../shared/components/form/DateTimeField';
import {FormScrollView} from '../../../shared/components/form/FormScrollView';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {Banner} from '../../../shared/components/ui/Banner';
import {colors, spacing} from '../../../theme';
import {DepositTable} from './DepositTable';
import {PendingStatusField} from './PendingStatusField';
import {SampleFields} from './SampleFields';
import {TreatmentFields} from './TreatmentFields';
import {VisitFootnotes} from './VisitFootnotes';
import {VisitNotices} from './VisitNotices';
import {VisitTypeField} from './VisitTypeField';

interface VisitFieldsProps {
  form: UseFormReturn<VisitFormValues>;
  snapshot: VisitFormSnapshot;
}

/** Memoised, so that the form's busy and unsaved states do not render the fields. */
export const VisitFields = memo(({form, snapshot}: VisitFieldsProps): ReactElement => {
  const {t} = useTranslation();
  const {lastInspection, otherSamples, isNewVisitToday} = snapshot;
  const pendingStatus = useWatch({control: form.control, name: 'pendingStatus'});
  const isPending = isVisitPending({pendingStatus});
  return (
    <FormProvider {...form}>
      <FormScrollView contentStyle={styles.content}>
        <View style={styles.section}>
          <VisitNotices snapshot={snapshot} />
          <PendingStatusField previousTreatment={lastInspection?.treatment ?? null} />
          <InlineStack>
            <DateTimeField
              name="entryTime"
              label={t('visits.entryTime')}
              mode="time"
              isLabelHidden
            />
            <VisitTypeField />
          </InlineStack>
          {isPending && (
            <Banner
              icon="information-circle"
              tone="warning"
              message={t('visits.notices.pending')}
            />
          )}
        </View>
        <View style={styles.section}>
          <DepositTable
            previousCounts={lastInspection?.depositCounts ?? []}
            isDisabled={isPending}
          />
        </View>
        <View style={styles.section}>
          <SampleFields
            otherSamples={otherSamples}
            canHaveResult={!isNewVisitToday}
            isDisabled={isPending}
          />
        </View>
        <View style={styles.section}>
          <TreatmentFields
            larvicideProducts={snapshot.larvicideProducts}
            adulticideProducts={snapshot.adulticideProducts}
            isDisabled={isPending}
          />
        </View>
        <VisitFootnotes snapshot={snapshot} />
      </FormScrollView>
    </FormProvider>
  );
});

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
  section: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
});
