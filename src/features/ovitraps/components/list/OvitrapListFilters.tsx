import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OVITRAP_FILTERS} from '../../../../domain/ovitraps/ovitrapSummary';
import {formatInteger} from '../../../../i18n/numberFormats';
import {Chip} from '../../../../shared/components/ui/Chip';
import {ChipBar} from '../../../../shared/components/ui/ChipBar';
import {SearchField} from '../../../../shared/components/ui/SearchField';
import {useLanguage} from '../../../../shared/hooks/useLanguage';
import {joinDetails} from '../../../../shared/utils/text';
import type {OvitrapListState} from '../../hooks/useOvitrapList';

interface OvitrapListFiltersProps {
  list: OvitrapListState;
}

export function OvitrapListFilters({list}: OvitrapListFiltersProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <>
      <SearchField
        placeholder={t('ovitraps.list.search')}
        value={list.searchText}
        onChange={list.setSearchText}
      />
      <ChipBar>
        {OVITRAP_FILTERS.map(filter => (
          <Chip
            key={filter}
            role="radio"
            label={joinDetails([
              t(`ovitraps.list.filters.${filter}`),
              formatInteger(list.itemsByFilter[filter].length, language),
            ])}
            isSelected={filter === list.filter}
            onPress={() => list.setFilter(filter)}
          />
        ))}
      </ChipBar>
    </>
  );
}
