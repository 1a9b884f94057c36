import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {Hero} from '../../../shared/components/layout/Hero';
import {ScreenFrame} from '../../../shared/components/layout/ScreenFrame';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {AppText} from '../../../shared/components/ui/AppText';
import {Logo} from '../../../shared/components/ui/Logo';
import {useBackButton} from '../../../shared/hooks/useBackButton';
import {colors, sizes, spacing} from '../../../theme';
import {DataDeletionDialog} from '../../data-deletion';
import {PinVerification} from '../components/PinVerification';

interface LockScreenProps {
  onUnlock(): void;
}

export function LockScreen({onUnlock}: LockScreenProps): ReactElement {
  const {t} = useTranslation();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  // Neither the back button nor the keyboard may reach the covered screen.
  useBackButton(() => undefined);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <ScreenFrame hasHero background="surface">
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Hero>
          <View style={styles.brand}>
            <Logo size={sizes.button} />
            <AppText variant="brand" color={colors.inverseText}>
              {t('common.appName')}
            </AppText>
          </View>
        </Hero>
        <PinVerification prompt={t('appLock.prompts.UNLOCK')} onVerified={onUnlock} />
        <ActionButton
          label={t('appLock.forgottenPin.action')}
          variant="text"
          onPress={() => setIsDeletionOpen(true)}
        />
      </ScrollView>
      {isDeletionOpen && (
        <DataDeletionDialog
          message={t('appLock.forgottenPin.message')}
          onClose={() => setIsDeletionOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.sm},
  brand: {alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm},
});
