import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {CenteredMessage} from '../../../shared/components/ui/CenteredMessage';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';

interface NoBulletinsMessageProps {
  isOutdatedOnly: boolean;
  onClearFilter(): void;
}

export function NoBulletinsMessage({
  isOutdatedOnly,
  onClearFilter,
}: NoBulletinsMessageProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const state = isOutdatedOnly ? 'upToDate' : 'empty';

  function startWorkDay(): void {
    navigation.navigate('WorkDayForm', {next: {route: 'WorkDayDetail'}});
  }

  return (
    <CenteredMessage
      icon={isOutdatedOnly ? 'checkmark-done-outline' : 'document-text-outline'}
      tone={isOutdatedOnly ? 'success' : 'info'}
      title={t(`bulletins.${state}.title`)}
      message={t(`bulletins.${state}.message`)}
    >
      <ActionButton
        label={t(`bulletins.${state}.action`)}
        onPress={isOutdatedOnly ? onClearFilter : startWorkDay}
      />
    </CenteredMessage>
  );
}
