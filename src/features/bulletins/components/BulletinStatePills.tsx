import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listBulletinKinds, type BulletinState} from '../../../domain/bulletins/bulletinState';
import type {Activity} from '../../../domain/codes';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import type {IconName} from '../../../shared/components/ui/Icon';
import {TonePill} from '../../../shared/components/ui/TonePill';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {joinDetails} from '../../../shared/utils/text';
import {spacing, type Tone} from '../../../theme';

interface BulletinStatePillsProps {
  activity: Activity;
  states: readonly BulletinState[];
}

/** One pill per bulletin that the activity offers, each named when there are several. */
export function BulletinStatePills({activity, states}: BulletinStatePillsProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const kinds = listBulletinKinds(activity);

  function getAppearance(state?: BulletinState): {text: string; tone: Tone; icon: IconName} {
    if (!state) {
      return {text: t('bulletins.states.notGenerated'), tone: 'neutral', icon: 'time-outline'};
    }
    if (state.isOutdated) {
      return {text: t('bulletins.states.outdated'), tone: 'warning', icon: 'alert-circle'};
    }
    const time = formatLocalizedDate(state.generatedAt, 'dayMonthTime', language);
    return {text: t('bulletins.states.generated', {time}), tone: 'success', icon: 'checkmark'};
  }

  return (
    <View style={styles.pills}>
      {kinds.map(kind => {
        const {text, tone, icon} = getAppearance(states.find(state => state.kind === kind));
        const label = joinDetails([kinds.length > 1 && t(`bulletins.kinds.${kind}`), text]);
        return <TonePill key={kind} label={label} tone={tone} icon={icon} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
