import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FilterOptions} from '../../../../database/indicators/loadFilterOptions';
import type {VisitFilter} from '../../../../domain/indicators/VisitFilter';
import {Chip} from '../../../../shared/components/ui/Chip';
import {ChipBar} from '../../../../shared/components/ui/ChipBar';
import {FILTER_NAMES, type FilterName} from '../../hooks/useFilterLabels';
import {FilterBottomSheet} from './FilterBottomSheet';

const MAX_CHIP_WIDTH = 260;

interface FilterChipBarProps {
  filter: VisitFilter;
  labels: Record<FilterName, string | undefined>;
  /** The chips are disabled until the options have loaded. */
  options: FilterOptions | undefined;
  onChange(changes: VisitFilter): void;
}

export function FilterChipBar({
  filter,
  labels,
  options,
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
                isDisabled={!options}
                onPress={() => setOpenFilterName(name)}
              />
            </View>
          );
        })}
      </ChipBar>
      {openFilterName && options && (
        <FilterBottomSheet
          name={openFilterName}
          filter={filter}
          options={options}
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
