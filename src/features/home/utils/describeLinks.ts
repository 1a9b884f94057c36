import type {TFunction} from 'i18next';
import type {HomeReportFigures, HomeSummary} from '../../../database/repositories/homeRepository';
import type {Language} from '../../../domain/codes';
import {formatPercentIndex} from '../../../i18n/numberFormats';

export type LinkedRoute = 'Properties' | 'Bulletins' | 'Ovitraps' | 'Dashboard' | 'LabResults';

/** Returns each link's figure or, while that is zero or not loaded, what the link opens. */
export function describeLinks(
  t: TFunction,
  language: Language,
  figures: Partial<HomeSummary & HomeReportFigures>,
): Record<LinkedRoute, string> {
  const {cycleInfestationIndex = null} = figures;
  return {
    Properties: t('home.descriptions.properties', {count: figures.recoveryPropertyCount ?? 0}),
    Bulletins: t('home.descriptions.bulletins', {count: figures.outdatedBulletinCount ?? 0}),
    Ovitraps: t('home.descriptions.ovitraps', {count: figures.unreadOvitrapCount ?? 0}),
    LabResults: t('home.descriptions.labResults', {count: figures.awaitingSampleCount ?? 0}),
    Dashboard:
      cycleInfestationIndex === null
        ? t('home.descriptions.dashboard')
        : t('home.descriptions.cycleIndex', {
            percentage: formatPercentIndex(cycleInfestationIndex, language),
          }),
  };
}
