import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FilterOptions} from '../../../../database/indicators/loadFilterOptions';
import {ACTIVITIES, ACTIVITY_ABBREVIATIONS} from '../../../../domain/codes';
import type {Cycle, VisitFilter} from '../../../../domain/indicators/VisitFilter';
import {BottomSheet} from '../../../../shared/components/overlay/BottomSheet';
import {ChoiceBottomSheet} from '../../../../shared/components/overlay/ChoiceBottomSheet';
import type {Option} from '../../../../shared/components/ui/Option';
import {QueryContent, type QueryState} from '../../../../shared/components/ui/QueryContent';
import type {FilterName} from '../../hooks/useFilterLabels';
import {PeriodBottomSheet} from './PeriodBottomSheet';

interface FilterBottomSheetProps {
  name: FilterName;
  filter: VisitFilter;
  optionsQuery: QueryState<FilterOptions>;
  onChange(changes: VisitFilter): void;
  onClose(): void;
}

function createTextOption(text: string): Option<string> {
  return {value: text, label: text};
}

export function FilterBottomSheet({
  name,
  filter,
  optionsQuery,
  onChange,
  onClose,
}: FilterBottomSheetProps): ReactElement {
  const {t} = useTranslation();
  if (name === 'period') {
    return <PeriodBottomSheet period={filter} onChange={onChange} onClose={onClose} />;
  }
  const title = t(`dashboard.filters.names.${name}`);
  const options = optionsQuery.data;
  if (!options || optionsQuery.error) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <QueryContent query={optionsQuery}>{() => null}</QueryContent>
      </BottomSheet>
    );
  }
  const allOption = {value: undefined, label: t(`dashboard.filters.all.${name}`)};

  function renderChoices<Value>(
    choices: Array<Option<Value>>,
    value: Value | undefined,
    onSelect: (value: Value | undefined) => void,
  ): ReactElement {
    return (
      <ChoiceBottomSheet
        label={title}
        options={[allOption, ...choices]}
        value={value}
        onChange={onSelect}
        onClose={onClose}
      />
    );
  }

  function formatCycle(cycle: Cycle): string {
    return t('terms.cycleOfYear', cycle);
  }

  switch (name) {
    case 'neighbourhood':
      return renderChoices(
        options.neighbourhoods.map(createTextOption),
        filter.neighbourhood,
        neighbourhood => onChange({neighbourhood}),
      );
    case 'agent':
      return renderChoices(options.agentNames.map(createTextOption), filter.agentName, agentName =>
        onChange({agentName}),
      );
    case 'cycle':
      return renderChoices(
        options.cycles.map(formatCycle).map(createTextOption),
        filter.cycle && formatCycle(filter.cycle),
        label => onChange({cycle: options.cycles.find(cycle => formatCycle(cycle) === label)}),
      );
    case 'activity':
      return renderChoices(
        ACTIVITIES.map(value => ({
          value,
          label: ACTIVITY_ABBREVIATIONS[value],
          description: t(`terms.activities.${value}`),
        })),
        filter.activity,
        activity => onChange({activity}),
      );
  }
}
