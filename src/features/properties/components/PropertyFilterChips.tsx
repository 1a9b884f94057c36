import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PROPERTY_FILTERS, type PropertyFilter} from '../../../domain/properties/propertyList';
import {Chip} from '../../../shared/components/ui/Chip';
import {ChipBar} from '../../../shared/components/ui/ChipBar';
import {joinDetails} from '../../../shared/utils/text';

interface PropertyFilterChipsProps {
  value: PropertyFilter;
  recoveryCount: number;
  onChange(filter: PropertyFilter): void;
}

export const PropertyFilterChips = memo(
  ({value, recoveryCount, onChange}: PropertyFilterChipsProps): ReactElement => {
    const {t} = useTranslation();
    return (
      <ChipBar>
        {PROPERTY_FILTERS.map(filter => (
          <Chip
            key={filter}
            role="radio"
            label={joinDetails([
              t(`properties.list.filters.${filter}`),
              filter === 'TO_RECOVER' && recoveryCount > 0 && String(recoveryCount),
            ])}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </ChipBar>
    );
  },
);
