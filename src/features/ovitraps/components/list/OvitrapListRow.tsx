import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {OvitrapListItem, OvitrapSummary} from '../../../../domain/ovitraps/ovitrapSummary';
import {CountMarker} from '../../../../services/map/CountMarker';
import {AppText} from '../../../../shared/components/ui/AppText';
import {Icon} from '../../../../shared/components/ui/Icon';
import {IconTile} from '../../../../shared/components/ui/IconTile';
import {Touchable} from '../../../../shared/components/ui/Touchable';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {useAppNavigation} from '../../../../shared/navigation/useAppNavigation';
import {joinDetails} from '../../../../shared/utils/text';
import {colors, spacing} from '../../../../theme';
import {useCollectionDateFormat} from '../../hooks/useCollectionDateFormat';
import {formatOvitrapLocation, formatReadingResult} from '../../utils/ovitrapTexts';

interface OvitrapListRowProps {
  ovitrap: OvitrapListItem;
  onRecordReading(ovitrap: OvitrapSummary): void;
}

export const OvitrapListRow = memo(
  ({ovitrap, onRecordReading}: OvitrapListRowProps): ReactElement => {
    const {t} = useTranslation();
    const language = useLanguage();
    const navigation = useAppNavigation();
    const formatCollectionDate = useCollectionDateFormat();
    const {id, code, latestReading, isUnread} = ovitrap;
    const locationText = formatOvitrapLocation(ovitrap, language);
    const readingText = latestReading
      ? joinDetails([
          formatReadingResult(t, latestReading),
          formatCollectionDate(latestReading.collectedOn),
        ])
      : t('ovitraps.noReading');
    return (
      <View style={styles.row}>
        <Touchable
          aria-label={`${code}, ${locationText}, ${readingText}`}
          onPress={() => navigation.navigate('OvitrapDetail', {ovitrapId: id})}
          style={styles.summary}
        >
          <CountMarker eggCount={latestReading?.eggCount ?? null} />
          <View style={styles.texts}>
            <AppText variant="bodyMedium" numberOfLines={2}>
              {code}
            </AppText>
            <AppText variant="caption" color={colors.secondaryText} numberOfLines={2}>
              {locationText}
            </AppText>
            <AppText variant="caption" color={colors.secondaryText}>
              {readingText}
            </AppText>
          </View>
          {!isUnread && <Icon name="chevron-forward" color={colors.secondaryText} />}
        </Touchable>
        {isUnread && (
          <Touchable
            aria-label={t('ovitraps.list.recordReadingOf', {code})}
            onPress={() => onRecordReading(ovitrap)}
            style={styles.recordButton}
          >
            <IconTile icon="create-outline" tone="warning" />
          </Touchable>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  texts: {flex: 1},
  recordButton: {justifyContent: 'center', paddingRight: spacing.lg},
});
