import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {CenteredMessage} from '../../../shared/components/ui/CenteredMessage';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

interface NoBulletinsMessageProps {
  /** Whether the list is empty only because of its filter. */
  hasWorkDays: boolean;
  onClearFilter(): void;
}

export function NoBulletinsMessage({
  hasWorkDays,
  onClearFilter,
}: NoBulletinsMessageProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const state = hasWorkDays ? 'upToDate' : 'empty';

  function openWorkDayForm(): void {
    navigation.navigate('WorkDayForm', {next: {route: 'WorkDayDetail'}});
  }

  return (
    <CenteredMessage
      icon={hasWorkDays ? 'checkmark-done-outline' : 'document-text-outline'}
      tone={hasWorkDays ? 'success' : 'info'}
      title={t(`bulletins.${state}.title`)}
      message={t(`bulletins.${state}.message`)}
    >
      <ActionButton
        label={t(`bulletins.${state}.action`)}
        onPress={hasWorkDays ? onClearFilter : openWorkDayForm}
      />
    </CenteredMessage>
  );
}
