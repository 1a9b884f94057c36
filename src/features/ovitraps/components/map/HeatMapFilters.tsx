import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getEpidemiologicalWeek, type LocalDate} from '../../../../domain/dates';
import {ChoiceBottomSheet} from '../../../../shared/components/overlay/ChoiceBottomSheet';
import {Chip} from '../../../../shared/components/ui/Chip';
import {ChipBar} from '../../../../shared/components/ui/ChipBar';
import type {HeatMapState} from '../../hooks/useHeatMap';
import {useWeekOptions} from '../../hooks/useWeekOptions';
import {formatWeekName} from '../../utils/ovitrapTexts';

interface HeatMapFiltersProps {
  heatMap: HeatMapState;
}

export function HeatMapFilters({heatMap}: HeatMapFiltersProps): ReactElement {
  const {t} = useTranslation();
  const {week, setWeek, streetMap} = heatMap;
  const weekOptions = useWeekOptions().data ?? [];
  const [isChoosingWeek, setIsChoosingWeek] = useState(false);
  const latestOption = {
    value: null,
    label: t('ovitraps.map.latestCounts'),
    description: t('ovitraps.map.latestCountsDescription'),
  };
  const periodName = week ? formatWeekName(t, week) : latestOption.label;
  const isStreetMapVisible = streetMap.status === 'VISIBLE';
  return (
    <ChipBar>
      {(weekOptions.length > 0 || week !== null) && (
        <Chip
          label={periodName}
          accessibilityLabel={`${t('ovitraps.map.period')}: ${periodName}`}
          trailingIcon="chevron-down"
          isSelected={week !== null}
          onPress={() => setIsChoosingWeek(true)}
        />
      )}
      {streetMap.status !== 'UNAVAILABLE' && (
        <Chip
          role="checkbox"
          label={t('ovitraps.map.streetMap')}
          icon="map-outline"
          isSelected={isStreetMapVisible}
          onPress={isStreetMapVisible ? streetMap.hideStreetMap : streetMap.requestStreetMap}
        />
      )}
      {isChoosingWeek && (
        <ChoiceBottomSheet<LocalDate | null>
          label={t('ovitraps.map.period')}
          options={[latestOption, ...weekOptions]}
          value={week?.startDate ?? null}
          onChange={startDate => setWeek(startDate ? getEpidemiologicalWeek(startDate) : null)}
          onClose={() => setIsChoosingWeek(false)}
        />
      )}
    </ChipBar>
  );
}
