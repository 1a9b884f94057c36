import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {SuggestionChips} from '../../../shared/components/form/SuggestionChips';

interface ProductSuggestionsProps {
  name: string;
  suggestions: readonly string[];
}

/** Spans the row, because the product field's own column is too narrow for chips. */
export function ProductSuggestions({name, suggestions}: ProductSuggestionsProps): ReactElement {
  const {setValue} = useFormContext();
  const text: string = useWatch({name, exact: true});
  return (
    <SuggestionChips
      suggestions={suggestions}
      text={text}
      onSelect={product => setValue(name, product)}
    />
  );
}
