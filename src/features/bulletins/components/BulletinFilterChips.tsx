import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceBottomSheet} from '../../../shared/components/overlay/ChoiceBottomSheet';
import {Chip} from '../../../shared/components/ui/Chip';
import {ChipBar} from '../../../shared/components/ui/ChipBar';
import type {BulletinList} from '../hooks/useBulletinList';

interface BulletinFilterChipsProps {
  list: BulletinList;
}

export function BulletinFilterChips({list}: BulletinFilterChipsProps): ReactElement {
  const {filter, setFilter, agentNames, outdatedCount} = list;
  const {t} = useTranslation();
  const [isAgentChoiceOpen, setIsAgentChoiceOpen] = useState(false);
  const allAgentsLabel = t('terms.allAgents');
  return (
    <>
      <ChipBar>
        {list.hasOutdatedFilter && (
          <Chip
            role="checkbox"
            label={t('bulletins.outdatedFilter', {outdatedCount})}
            isSelected={filter.isOutdatedOnly}
            onPress={() => setFilter({...filter, isOutdatedOnly: !filter.isOutdatedOnly})}
          />
        )}
        {list.hasAgentFilter && (
          <Chip
            label={filter.agentName ?? allAgentsLabel}
            accessibilityLabel={`${t('terms.agent')}: ${filter.agentName ?? allAgentsLabel}`}
            trailingIcon="chevron-down"
            isSelected={filter.agentName !== null}
            onPress={() => setIsAgentChoiceOpen(true)}
          />
        )}
      </ChipBar>
      {isAgentChoiceOpen && (
        <ChoiceBottomSheet
          label={t('terms.agent')}
          options={[null, ...agentNames].map(value => ({value, label: value ?? allAgentsLabel}))}
          value={filter.agentName}
          onChange={agentName => setFilter({...filter, agentName})}
          onClose={() => setIsAgentChoiceOpen(false)}
        />
      )}
    </>
  );
}
