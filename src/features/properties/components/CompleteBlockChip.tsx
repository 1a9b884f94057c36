import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../shared/components/ui/Chip';
import type {SuggestionActions} from '../hooks/useSuggestionActions';

interface CompleteBlockChipProps {
  block: string;
  actions: SuggestionActions;
}

export function CompleteBlockChip({block, actions}: CompleteBlockChipProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Chip
      label={t('properties.bar.completeBlock')}
      icon="flag-outline"
      isDisabled={!actions.isEnabled}
      onPress={() => actions.completeBlock(block)}
    />
  );
}
