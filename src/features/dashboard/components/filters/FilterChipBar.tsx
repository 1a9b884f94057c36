import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FilterOptions} from '../../../../database/indicators/loadFilterOptions';
import type {VisitFilter} from '../../../../domain/indicators/VisitFilter';
import {Chip} from '../../../../shared/components/ui/Chip';
import {ChipBar} from '../../../../shared/components/ui/ChipBar';
import type {QueryState} from '../../../../shared/components/ui/QueryContent';
import {FILTER_NAMES, type FilterName} from '../../hooks/useFilterLabels';
import {FilterBottomSheet} from './FilterBottomSheet';

const MAX_CHIP_WIDTH = 260;

interface FilterChipBarProps {
  filter: VisitFilter;
  labels: Record<FilterName, string | undefined>;
  optionsQuery: QueryState<FilterOptions>;
  onChange(changes: VisitFilter): void;
}

export function FilterChipBar({
  filter,
  labels,
  optionsQuery,
  onChange,
}: FilterChipBarProps): ReactElement {
  const {t} = useTranslation();
  const [openFilterName, setOpenFilterName] = useState<FilterName | null>(null);
  return (
    <>
      <ChipBar>
        {FILTER_NAMES.map(name => {
          const title = t(`dashboard.filters.names.${name}`);
          const valueLabel = labels[name];
          return (
            <View key={name} style={styles.chip}>
              <Chip
                label={valueLabel ?? title}
                accessibilityLabel={valueLabel ? `${title}: ${valueLabel}` : title}
                trailingIcon="chevron-down"
                isSelected={valueLabel !== undefined}
                onPress={() => setOpenFilterName(name)}
              />
            </View>
          );
        })}
      </ChipBar>
      {openFilterName && (
        <FilterBottomSheet
          name={openFilterName}
          filter={filter}
          optionsQuery={optionsQuery}
          onChange={onChange}
          onClose={() => setOpenFilterName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {maxWidth: MAX_CHIP_WIDTH},
});
