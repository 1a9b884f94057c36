import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {MAX_PIN_LENGTH, MIN_PIN_LENGTH} from '../../../domain/app-lock/pinHash';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import type {RouteProps} from '../../../shared/navigation/routes';
import {PinEntry} from '../components/PinEntry';
import {PinVerification} from '../components/PinVerification';
import {usePinSetup} from '../hooks/usePinSetup';

export function PinSetupScreen({route}: RouteProps<'PinSetup'>): ReactElement {
  const {t} = useTranslation();
  const {action} = route.params;
  const {step, isSaving, finishVerification, submitPin} = usePinSetup(action);
  const prompt = t(`appLock.prompts.${step.name}`);
  const hasMismatch = step.name === 'NEW' && step.hasMismatch;
  return (
    <Screen background="surface" header={<ScreenHeader title={t(`appLock.actions.${action}`)} />}>
      <ScrollView contentContainerStyle={styles.content}>
        {step.name === 'CURRENT' ? (
          <PinVerification prompt={prompt} onVerified={finishVerification} />
        ) : (
          <PinEntry
            prompt={prompt}
            hint={t('appLock.lengthHint', {min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH})}
            errorText={hasMismatch ? t('appLock.errors.mismatch') : undefined}
            isBusy={isSaving}
            onSubmit={submitPin}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
