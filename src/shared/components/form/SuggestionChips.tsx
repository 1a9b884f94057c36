import {useMemo, type ReactElement} from 'react';
import {normalizeText} from '../../utils/text';
import {Chip} from '../ui/Chip';
import {ChipBar} from '../ui/ChipBar';

const MAX_SUGGESTION_COUNT = 6;

interface SuggestionChipsProps {
  suggestions: readonly string[];
  text: string;
  onSelect(suggestion: string): void;
}

/** Offers the suggestions that contain `text`, until `text` is one of them. */
export function SuggestionChips({
  suggestions,
  text,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  const searchKeys = useMemo(() => suggestions.map(normalizeText), [suggestions]);
  const searchText = normalizeText(text);
  const matches = suggestions.filter((_suggestion, index) =>
    searchKeys[index].includes(searchText),
  );
  if (matches.length === 0 || matches.includes(text)) {
    return null;
  }
  return (
    <ChipBar>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(suggestion => (
        <Chip
          key={suggestion}
          label={suggestion}
          icon="time-outline"
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipBar>
  );
}
