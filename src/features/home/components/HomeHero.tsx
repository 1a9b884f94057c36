import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {HomeSummary} from '../../../database/repositories/homeRepository';
import {getEpidemiologicalWeek, type LocalDate} from '../../../domain/dates';
import {Columns} from '../../../shared/components/layout/Columns';
import {Hero} from '../../../shared/components/layout/Hero';
import {InlineStack} from '../../../shared/components/layout/InlineStack';
import {AppText} from '../../../shared/components/ui/AppText';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {useSettings} from '../../../shared/hooks/useSettings';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {joinDetails} from '../../../shared/utils/text';
import {colors, radii, sizes, spacing} from '../../../theme';
import {HeroCounter} from './HeroCounter';

const NO_BREAK_SPACE = '\u00a0';

interface HomeHeroProps {
  today: LocalDate;
  summary: HomeSummary | undefined;
}

/** Returns the first code point of the first and last words of `name`. */
function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name.split(' ');
  return [firstWord, ...otherWords.slice(-1)].map(word => [...word][0]).join('');
}

export const HomeHero = memo(({today, summary}: HomeHeroProps): ReactElement => {
  const {t} = useTranslation();
  const {agentName, municipality, defaultCycle} = useSettings();
  const navigation = useAppNavigation();
  const totals = summary?.totals;
  const period = joinDetails([
    t('terms.numberedCycle', {cycle: summary?.currentWorkDay?.cycle ?? defaultCycle}),
    t('terms.numberedWeek', {weekNumber: getEpidemiologicalWeek(today).weekNumber}),
  ]);
  return (
    <Hero>
      <InlineStack gap={0} style={styles.identification}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="bodyStrong" color={colors.inverseText}>
            {getInitials(agentName).toUpperCase()}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="title" role="heading" color={colors.inverseText} numberOfLines={2}>
            {agentName}
          </AppText>
          <AppText variant="caption" color={colors.inverseText} numberOfLines={3}>
            {joinDetails([municipality, period.replace(/ /g, NO_BREAK_SPACE)])}
          </AppText>
        </View>
        <IconButton
          icon="settings-outline"
          color={colors.inverseText}
          label={t('home.links.Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </InlineStack>
      <Columns>
        <HeroCounter name="visits" count={totals?.visitCount} />
        <HeroCounter
          name="pending"
          count={totals && totals.closedVisitCount + totals.refusedVisitCount}
        />
        <HeroCounter name="samples" count={totals?.sampleCount} />
      </Columns>
    </Hero>
  );
});

const styles = StyleSheet.create({
  identification: {marginRight: -spacing.md},
  avatar: {
    width: sizes.touchWidth,
    height: sizes.touchWidth,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.heroTile,
  },
  texts: {flex: 1, marginLeft: spacing.md},
});
