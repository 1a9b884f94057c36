import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getEpidemiologicalWeek} from '../../../../domain/dates';
import type {OvitrapReading} from '../../../../domain/records';
import {formatLocalizedDate} from '../../../../i18n/dateFormats';
import {CountMarker} from '../../../../services/map/CountMarker';
import {AppText} from '../../../../shared/components/ui/AppText';
import {Icon} from '../../../../shared/components/ui/Icon';
import {SurfaceCard} from '../../../../shared/components/ui/SurfaceCard';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {joinDetails} from '../../../../shared/utils/text';
import {colors, spacing} from '../../../../theme';
import {formatReadingResult} from '../../utils/ovitrapTexts';

interface ReadingRowProps {
  reading: OvitrapReading;
  onPress(): void;
}

export function ReadingRow({reading, onPress}: ReadingRowProps): ReactElement {
  const {t} = useTranslation();
  const dateText = formatLocalizedDate(reading.collectedOn, 'dayMonthYear', useLanguage());
  const resultText = formatReadingResult(t, reading);
  const {weekNumber} = getEpidemiologicalWeek(reading.collectedOn);
  return (
    <SurfaceCard
      accessibilityLabel={`${dateText}: ${resultText}`}
      onPress={onPress}
      style={styles.row}
    >
      <CountMarker eggCount={reading.eggCount} />
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{dateText}</AppText>
        <AppText variant="detail" color={colors.secondaryText}>
          {joinDetails([t('terms.numberedWeek', {weekNumber}), resultText])}
        </AppText>
      </View>
      <Icon name="create-outline" color={colors.secondaryText} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
