import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MapSelection} from '../../../../database/repositories/ovitrapMapRepository';
import {InlineStack} from '../../../../shared/components/layout/InlineStack';
import {AppText} from '../../../../shared/components/ui/AppText';
import {Icon} from '../../../../shared/components/ui/Icon';
import {Touchable} from '../../../../shared/components/ui/Touchable';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {useAppNavigation} from '../../../../shared/navigation/useAppNavigation';
import {joinDetails} from '../../../../shared/utils/text';
import {colors, sizes} from '../../../../theme';
import {useCollectionDateFormat} from '../../hooks/useCollectionDateFormat';
import {formatOvitrapLocation, formatReadingResult} from '../../utils/ovitrapTexts';
import {ReadingPill} from './ReadingPill';

interface SelectedOvitrapCardProps {
  selection: MapSelection;
}

export function SelectedOvitrapCard({
  selection: {ovitrap, reading},
}: SelectedOvitrapCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const formatCollectionDate = useCollectionDateFormat();
  const details = joinDetails([
    reading && formatCollectionDate(reading.collectedOn),
    formatOvitrapLocation(ovitrap, language),
  ]);
  return (
    <Touchable
      aria-label={t('ovitraps.map.openOvitrap', {code: ovitrap.code})}
      accessibilityHint={joinDetails([reading && formatReadingResult(t, reading), details])}
      onPress={() => navigation.navigate('OvitrapDetail', {ovitrapId: ovitrap.id})}
      style={styles.card}
    >
      <InlineStack>
        <AppText variant="title" numberOfLines={2} style={styles.code}>
          {ovitrap.code}
        </AppText>
        <ReadingPill reading={reading} />
        <Icon name="chevron-forward" color={colors.secondaryText} />
      </InlineStack>
      <AppText variant="caption" color={colors.secondaryText} numberOfLines={2}>
        {details}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: sizes.touchHeight, justifyContent: 'center'},
  code: {flex: 1},
});
