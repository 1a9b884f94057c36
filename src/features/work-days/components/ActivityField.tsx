import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ACTIVITIES, ACTIVITY_ABBREVIATIONS} from '../../../domain/codes';
import type {WorkDayFormValues} from '../../../domain/work-days/workDaySchema';
import {ChoiceField} from '../../../shared/components/form/ChoiceField';
import {AppText} from '../../../shared/components/ui/AppText';
import {colors} from '../../../theme';

const ACTIVITY_OPTIONS = ACTIVITIES.map(value => ({value, label: ACTIVITY_ABBREVIATIONS[value]}));

/** The abbreviations as chips, over the full name of the selected one. */
export function ActivityField(): ReactElement {
  const {t} = useTranslation();
  const activity = useWatch<WorkDayFormValues, 'activity'>({name: 'activity'});
  return (
    <View>
      <ChoiceField name="activity" label={t('terms.activity')} options={ACTIVITY_OPTIONS} />
      <AppText variant="detail" color={colors.secondaryText}>
        {t(`terms.activities.${activity}`)}
      </AppText>
    </View>
  );
}
