import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {spacing} from '../../../theme';
import {AppLockSection} from '../../app-lock';
import {BackupSection} from '../../backup';
import {AboutSection} from '../components/AboutSection';
import {DataDeletionSection} from '../components/DataDeletionSection';
import {IdentificationSection} from '../components/IdentificationSection';
import {PreferencesSection} from '../components/PreferencesSection';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollView contentContainerStyle={styles.sections}>
        <IdentificationSection />
        <BackupSection />
        <AppLockSection />
        <PreferencesSection />
        <AboutSection />
        <DataDeletionSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {gap: spacing.xl, padding: spacing.lg},
});
