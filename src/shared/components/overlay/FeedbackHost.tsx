import type {ReactElement, ReactNode} from 'react';
import {BulkTaskDialog} from './BulkTaskDialog';
import {ConfirmationDialog} from './ConfirmationDialog';
import {OverlayHost} from './OverlayHost';

interface FeedbackHostProps {
  children: ReactNode;
}

/** Draws the dialogs of useFeedback above `children`. */
export function FeedbackHost({children}: FeedbackHostProps): ReactElement {
  return (
    <OverlayHost>
      {children}
      <BulkTaskDialog />
      <ConfirmationDialog />
    </OverlayHost>
  );
}
