import type {ReactElement} from 'react';
import type {Suggestion} from '../../../domain/properties/suggestion';
import type {WorkDay} from '../../../domain/records';
import {useSuggestionActions} from '../hooks/useSuggestionActions';
import {EmptySuggestionPanel} from './EmptySuggestionPanel';
import {PredictedSuggestionPanel} from './PredictedSuggestionPanel';
import {RegisteredSuggestionPanel} from './RegisteredSuggestionPanel';

interface NextPropertyBarProps {
  suggestion: Suggestion;
  workDay: WorkDay;
  /** A change discards the number and type entered for a predicted property. */
  latestVisitId: string | null;
  dataVersion: number | null;
  canLeaveRecovery: boolean;
  onLeaveRecovery(): void;
}

export function NextPropertyBar({
  suggestion,
  workDay,
  latestVisitId,
  dataVersion,
  canLeaveRecovery,
  onLeaveRecovery,
}: NextPropertyBarProps): ReactElement {
  const actions = useSuggestionActions(workDay.id, dataVersion);
  switch (suggestion.kind) {
    case 'REGISTERED':
      return (
        <RegisteredSuggestionPanel
          suggestion={suggestion}
          actions={actions}
          onLeaveRecovery={canLeaveRecovery ? onLeaveRecovery : undefined}
        />
      );
    case 'PREDICTED':
      return (
        <PredictedSuggestionPanel
          key={JSON.stringify([latestVisitId, suggestion.values])}
          predictedValues={suggestion.values}
          actions={actions}
        />
      );
    case 'EMPTY':
      return (
        <EmptySuggestionPanel
          suggestion={suggestion}
          neighbourhood={workDay.neighbourhood}
          onLeaveRecovery={onLeaveRecovery}
        />
      );
  }
}
