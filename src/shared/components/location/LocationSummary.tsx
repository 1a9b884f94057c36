import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RecordLocation} from '../../../domain/records';
import {formatCoordinates} from '../../../i18n/numberFormats';
import type {LocationStatus} from '../../../services/location/locationTracker';
import {colors, spacing} from '../../../theme';
import {useLanguage} from '../../hooks/useLanguage';
import {InlineStack} from '../layout/InlineStack';
import {AppText} from '../ui/AppText';
import {IconTile} from '../ui/IconTile';
import {getLocationAppearance} from './locationAppearance';

interface LocationSummaryProps {
  location: RecordLocation;
  /** The state of the running watch, when the location is being captured. */
  status?: LocationStatus;
  trailing?: ReactNode;
}

/** A record's accuracy and coordinates, or the reason that it has none. */
export function LocationSummary({
  location,
  status = 'LOCATED',
  trailing,
}: LocationSummaryProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {icon, tone, label} = getLocationAppearance(t, location, status);
  const {latitude, longitude} = location;
  return (
    <InlineStack gap={spacing.md}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{label}</AppText>
        {latitude !== null && longitude !== null && (
          <AppText variant="caption" color={colors.secondaryText}>
            {formatCoordinates({latitude, longitude}, language)}
          </AppText>
        )}
      </View>
      {trailing}
    </InlineStack>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1},
});
