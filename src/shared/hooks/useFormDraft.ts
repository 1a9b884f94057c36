import {useRoute} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {deleteDraft, saveDraft} from '../../database/repositories/draftRepository';
import type {DraftId} from '../../domain/drafts/Draft';
import type {RecordLocation} from '../../domain/records';
import {useDatabase} from './useDatabase';
import {useDiscardGuard} from './useDiscardGuard';
import {useServices} from './useServices';

export const DRAFTS_QUERY_KEY = ['drafts'];

interface FormDraftOptions<Values> {
  draftId: DraftId;
  /** Whether the form's initial values came from `findDraft`, and so are themselves unsaved. */
  isResumed: boolean;
  getTitle(values: Values): string;
  readLocation(): RecordLocation;
}

interface FormDraft {
  /** Deletes the draft and disables the discard guard. */
  closeDraft(): void;
}

/**
 * Stores the form's input on each change, and asks before the screen closes with unsaved input.
 * Call `deleteDraft` in the save's transaction, so that a killed process cannot leave both the
 * record and its draft, and `closeDraft` after it.
 */
export function useFormDraft<Values extends FieldValues>(
  {getValues, subscribe}: UseFormReturn<Values>,
  {draftId, isResumed, getTitle, readLocation}: FormDraftOptions<Values>,
): FormDraft {
  const {clock} = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const {params: routeParams} = useRoute();
  const [initialJson] = useState(() => JSON.stringify(getValues()));
  const [hasUnsavedInput, setHasUnsavedInput] = useState(isResumed);
  const lastJsonRef = useRef(initialJson);
  const isClosedRef = useRef(false);

  function trackWrite(write: Promise<void>): void {
    write.then(
      () => queryClient.invalidateQueries({queryKey: DRAFTS_QUERY_KEY}),
      // The input is still in the form, and Save reports the same failure.
      () => undefined,
    );
  }

  function discardDraft(): void {
    isClosedRef.current = true;
    trackWrite(deleteDraft(database, draftId));
  }

  const {disableGuard} = useDiscardGuard(hasUnsavedInput, discardDraft);

  const storeInput = useEffectEvent(() => {
    const values = getValues();
    const json = JSON.stringify(values);
    if (isClosedRef.current || json === lastJsonRef.current) {
      return;
    }
    lastJsonRef.current = json;
    const isUnsaved = isResumed || json !== initialJson;
    setHasUnsavedInput(isUnsaved);
    trackWrite(
      isUnsaved
        ? saveDraft(database, {
            ...draftId,
            title: getTitle(values),
            routeParams,
            values,
            location: readLocation(),
            updatedAt: clock.getTimestamp(),
          })
        : deleteDraft(database, draftId),
    );
  });

  useEffect(
    () => subscribe({formState: {values: true}, callback: () => storeInput()}),
    [subscribe],
  );

  function closeDraft(): void {
    disableGuard();
    discardDraft();
  }

  return {closeDraft};
}
