import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatStreetAddress} from '../../../../domain/addresses';
import type {OvitrapSummary} from '../../../../domain/ovitraps/ovitrapSummary';
import type {OvitrapReading} from '../../../../domain/records';
import {formatCoordinates} from '../../../../i18n/numberFormats';
import {Banner} from '../../../../shared/components/ui/Banner';
import {ListRow} from '../../../../shared/components/ui/ListRow';
import {RowGroup} from '../../../../shared/components/ui/RowGroup';
import {SectionHeading} from '../../../../shared/components/ui/SectionHeading';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {useAppNavigation} from '../../../../shared/navigation/useAppNavigation';
import {joinDetails} from '../../../../shared/utils/text';
import {spacing} from '../../../../theme';
import {EggCountChart} from './EggCountChart';

interface OvitrapOverviewProps {
  ovitrap: OvitrapSummary;
  readings: readonly OvitrapReading[];
}

/** The header of the list of an ovitrap's readings. */
export function OvitrapOverview({ovitrap, readings}: OvitrapOverviewProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const {address, propertyId} = ovitrap;
  return (
    <View style={styles.overview}>
      {!ovitrap.isActive && (
        <Banner
          icon="eye-off-outline"
          tone="warning"
          message={t('ovitraps.detail.inactiveNotice')}
        />
      )}
      {readings.length > 0 && <EggCountChart readings={readings} />}
      <RowGroup>
        {address && propertyId !== null && (
          <ListRow
            icon="home-outline"
            tone="info"
            title={formatStreetAddress(address)}
            description={joinDetails([
              address.neighbourhood,
              t('terms.namedBlock', {block: address.block}),
            ])}
            onPress={() => navigation.navigate('PropertyDetail', {propertyId})}
          />
        )}
        <ListRow
          icon="location-outline"
          tone="success"
          title={t('location.coordinates')}
          description={formatCoordinates(ovitrap, language)}
        />
      </RowGroup>
      <SectionHeading title={t('ovitraps.detail.readings')} />
      {readings.length === 0 && (
        <RowGroup>
          <ListRow
            icon="egg-outline"
            title={t('ovitraps.detail.noReadingsTitle')}
            description={t('ovitraps.detail.noReadingsMessage')}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {gap: spacing.md, paddingBottom: spacing.sm},
});
