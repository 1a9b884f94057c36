import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatStreetAddress} from '../../../domain/addresses';
import type {Property} from '../../../domain/records';
import {LocationSummary} from '../../../shared/components/location/LocationSummary';
import {PROPERTY_TYPE_ICONS} from '../../../shared/components/records/propertyTypeIcons';
import {AppText} from '../../../shared/components/ui/AppText';
import {Divider} from '../../../shared/components/ui/Divider';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {TonePill} from '../../../shared/components/ui/TonePill';
import {joinDetails} from '../../../shared/utils/text';
import {colors, spacing} from '../../../theme';

interface PropertySummaryCardProps {
  property: Property;
}

export function PropertySummaryCard({property}: PropertySummaryCardProps): ReactElement {
  const {t} = useTranslation();
  const {neighbourhood, block, side, type, residentCount} = property;
  return (
    <SurfaceCard>
      <View>
        <AppText variant="title" role="heading">
          {formatStreetAddress(property)}
        </AppText>
        <AppText variant="detail" color={colors.secondaryText}>
          {joinDetails([
            neighbourhood,
            t('terms.namedBlock', {block}),
            side && t('properties.detail.namedSide', {side}),
          ])}
        </AppText>
      </View>
      <View style={styles.pills}>
        <TonePill
          tone="neutral"
          icon={PROPERTY_TYPE_ICONS[type]}
          label={t(`terms.propertyTypes.${type}`)}
        />
        {residentCount !== null && (
          <TonePill
            tone="neutral"
            icon="people-outline"
            label={t('properties.detail.residentCount', {count: residentCount})}
          />
        )}
      </View>
      <Divider />
      <LocationSummary location={property} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
