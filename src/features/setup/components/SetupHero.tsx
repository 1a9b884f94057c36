import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LANGUAGE_NAMES} from '../../../i18n/translation';
import {Hero} from '../../../shared/components/layout/Hero';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {AppText} from '../../../shared/components/ui/AppText';
import {Icon} from '../../../shared/components/ui/Icon';
import {Logo} from '../../../shared/components/ui/Logo';
import {Touchable} from '../../../shared/components/ui/Touchable';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {colors, radii, sizes, spacing} from '../../../theme';
import {LanguageBottomSheet} from './LanguageBottomSheet';

export function SetupHero(): ReactElement {
  const {t, i18n} = useTranslation();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <Hero>
      <InlineStack gap={spacing.xs} style={styles.brand}>
        <Logo size={sizes.button} />
        <AppText variant="brand" role="heading" color={colors.inverseText} style={styles.name}>
          {t('common.appName')}
        </AppText>
        <Touchable
          aria-label={`${t('terms.language')}: ${languageName}`}
          onPress={() => setIsChoosingLanguage(true)}
          style={styles.languageButton}
        >
          <Icon name="language" size={sizes.smallIcon} color={colors.inverseText} />
          <AppText variant="label" color={colors.inverseText}>
            {languageName}
          </AppText>
        </Touchable>
      </InlineStack>
      <AppText color={colors.inverseText}>{t('setup.tagline')}</AppText>
      {isChoosingLanguage && (
        <LanguageBottomSheet
          onChange={language => i18n.changeLanguage(language)}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  brand: {flexWrap: 'wrap', marginTop: spacing.sm},
  name: {flexGrow: 1},
  languageButton: {
    minHeight: sizes.touchHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.heroTile,
  },
});
