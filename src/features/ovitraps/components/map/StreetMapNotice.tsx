import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {InlineStack} from '../../../../shared/components/layout/InlineStack';
import {ActionButton} from '../../../../shared/components/ui/ActionButton';
import {AppText} from '../../../../shared/components/ui/AppText';
import {Icon} from '../../../../shared/components/ui/Icon';
import {IconButton} from '../../../../shared/components/ui/IconButton';
import {colors, radii, spacing} from '../../../../theme';
import type {StreetMapState} from '../../hooks/useStreetMap';

interface StreetMapNoticeProps {
  streetMap: StreetMapState;
}

/** Explains why the grid replaces the street map, unless the user chose the grid. */
export function StreetMapNotice({streetMap}: StreetMapNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  switch (streetMap.status) {
    case 'UNAVAILABLE':
    case 'TIMED_OUT':
      return (
        <InlineStack style={styles.offlineNotice}>
          <Icon name="cloud-offline-outline" color={colors.inverseText} />
          <AppText variant="label" color={colors.inverseText} style={styles.message}>
            {t('ovitraps.map.unavailable')}
          </AppText>
        </InlineStack>
      );
    case 'NEEDS_CONSENT':
      return (
        <View style={styles.consentCard}>
          <InlineStack gap={0} style={styles.consentText}>
            <AppText variant="caption" color={colors.secondaryText} style={styles.message}>
              {t('ovitraps.map.consent')}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.actions.notNow')}
              onPress={streetMap.hideStreetMap}
            />
          </InlineStack>
          <ActionButton
            label={t('ovitraps.map.showStreetMap')}
            icon="map-outline"
            variant="secondary"
            onPress={streetMap.grantConsent}
          />
        </View>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  offlineNotice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
  },
  consentCard: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  consentText: {marginRight: -spacing.md},
  message: {flex: 1},
});
