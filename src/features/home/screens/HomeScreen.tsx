import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Columns} from '../../../shared/components/layout/Columns';
import {Screen} from '../../../shared/components/layout/Screen';
import {ActionButton} from '../../../shared/components/ui/ActionButton';
import {QueryContent} from '../../../shared/components/ui/QueryContent';
import {spacing} from '../../../theme';
import {BackupReminder} from '../../backup';
import {DraftBanner} from '../../visits';
import {HomeHero} from '../components/HomeHero';
import {HomeLinks} from '../components/HomeLinks';
import {TodayCard} from '../components/TodayCard';
import {TodayCardSkeleton} from '../components/TodayCardSkeleton';
import {useHomeScreen} from '../hooks/useHomeScreen';

/** The links never wait for a query, so Settings and its backup stay reachable when a read fails. */
export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const {today, summaryQuery, reportFigures, startVisit, openWorkDayForm} = useHomeScreen();
  const {data: summary, error} = summaryQuery;
  return (
    <Screen
      hasHero
      footer={
        <Columns weights={[2, 3]}>
          {summary?.currentWorkDay && (
            <ActionButton
              label={t('home.anotherWorkDay')}
              accessibilityLabel={t('home.openAnotherWorkDay')}
              variant="secondary"
              onPress={openWorkDayForm}
            />
          )}
          <ActionButton label={t('home.newVisit')} icon="add" onPress={startVisit} />
        </Columns>
      }
    >
      <ScrollView bounces={false}>
        <HomeHero today={today} summary={summary} />
        <View style={styles.cards}>
          <DraftBanner />
          {summary || error ? (
            <QueryContent query={summaryQuery}>
              {loadedSummary => (
                <TodayCard
                  today={today}
                  summary={loadedSummary}
                  onOpenWorkDayForm={openWorkDayForm}
                />
              )}
            </QueryContent>
          ) : (
            <TodayCardSkeleton />
          )}
          <BackupReminder />
          <HomeLinks summary={summary} reportFigures={reportFigures} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: {gap: spacing.md, padding: spacing.lg},
});
