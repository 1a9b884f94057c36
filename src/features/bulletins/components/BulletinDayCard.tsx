import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BulletinDay} from '../../../database/repositories/bulletinListRepository';
import {getSheetCount} from '../../../domain/bulletins/bulletinSheets';
import {findDueKind} from '../../../domain/bulletins/bulletinState';
import {ACTIVITY_ABBREVIATIONS} from '../../../domain/codes';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {AppText} from '../../../shared/components/ui/AppText';
import {Icon} from '../../../shared/components/ui/Icon';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {Touchable} from '../../../shared/components/ui/Touchable';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useSettings} from '../../../shared/hooks/useSettings';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {joinDetails, normalizeText} from '../../../shared/utils/text';
import {colors, radii, sizes, spacing, tones} from '../../../theme';
import type {PdfGeneration} from '../hooks/usePdfGeneration';
import {BulletinStatePills} from './BulletinStatePills';
import {GenerateButtons} from './GenerateButtons';

interface BulletinDayCardProps {
  day: BulletinDay;
  /** The first card holds the screen's main action. */
  isFirst: boolean;
  pdfGeneration: PdfGeneration;
}

export function BulletinDayCard({
  day: {workDay, visitCount, states},
  isFirst,
  pdfGeneration,
}: BulletinDayCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const isOwnDay = normalizeText(useSettings().agentName) === normalizeText(workDay.agentName);
  return (
    <SurfaceCard>
      <Touchable
        onPress={() => navigation.navigate('WorkDayDetail', {workDayId: workDay.id})}
        style={styles.summary}
      >
        <View style={styles.dateTile}>
          <AppText variant="title" color={tones.neutral.text}>
            {formatLocalizedDate(workDay.date, 'day', language)}
          </AppText>
          <AppText variant="captionStrong" color={tones.neutral.text}>
            {formatLocalizedDate(workDay.date, 'month', language)}
          </AppText>
        </View>
        <View style={styles.details}>
          <View style={styles.titleLine}>
            <View style={styles.texts}>
              <AppText variant="bodyStrong">
                {joinDetails([workDay.neighbourhood, ACTIVITY_ABBREVIATIONS[workDay.activity]])}
              </AppText>
              {!isOwnDay && <AppText variant="label">{workDay.agentName}</AppText>}
              <AppText variant="detail" color={colors.secondaryText}>
                {joinDetails([
                  t('terms.visitCount', {count: visitCount}),
                  t('bulletins.sheetCount', {count: getSheetCount(visitCount)}),
                ])}
              </AppText>
            </View>
            <Icon name="chevron-forward" color={colors.secondaryText} />
          </View>
          <BulletinStatePills activity={workDay.activity} states={states} />
        </View>
      </Touchable>
      <GenerateButtons
        workDay={workDay}
        pdfGeneration={pdfGeneration}
        primaryKind={isFirst ? findDueKind(workDay.activity, states) : undefined}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  dateTile: {
    minWidth: sizes.touchHeight,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  details: {flex: 1, gap: spacing.xs},
  titleLine: {flexDirection: 'row', gap: spacing.xs},
  texts: {flex: 1},
});
