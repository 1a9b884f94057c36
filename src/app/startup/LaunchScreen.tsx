import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ScreenFrame} from '../../shared/components/layout/ScreenFrame';
import {Logo} from '../../shared/components/ui/Logo';

const LOGO_SIZE = 128;

/** Continues the native launch screen while the database opens. */
export function LaunchScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenFrame hasHero background="hero">
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        <Logo size={LOGO_SIZE} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
