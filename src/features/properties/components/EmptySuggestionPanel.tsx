import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PropertyType} from '../../../domain/codes';
import {EMPTY_PROPERTY_VALUES} from '../../../domain/properties/propertySchema';
import type {EmptySuggestion} from '../../../domain/properties/suggestion';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {Banner} from '../../../shared/components/ui/Banner';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

interface EmptySuggestionPanelProps {
  suggestion: EmptySuggestion;
  neighbourhood: string;
  onLeaveRecovery(): void;
}

export function EmptySuggestionPanel({
  suggestion: {reason, completedBlock},
  neighbourhood,
  onLeaveRecovery,
}: EmptySuggestionPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const textKey = completedBlock ? 'BLOCK_COMPLETED' : reason;

  function registerProperty(): void {
    const type: PropertyType = reason === 'STRATEGIC_POINT' ? 'PE' : 'R';
    navigation.navigate('PropertyForm', {prefill: {...EMPTY_PROPERTY_VALUES, neighbourhood, type}});
  }

  return (
    <>
      <Banner
        icon="checkmark-circle"
        tone="success"
        message={t(`properties.bar.empty.${textKey}.message`, {
          neighbourhood,
          block: completedBlock?.block,
        })}
      />
      <ActionButton
        label={t(`properties.bar.empty.${textKey}.action`)}
        onPress={reason === 'RECOVERY' ? onLeaveRecovery : registerProperty}
      />
    </>
  );
}
