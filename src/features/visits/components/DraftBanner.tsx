import type {ReactElement} from 'react';
import {listDrafts} from '../../../database/repositories/draftRepository';
import {useDatabaseQuery} from '../../../shared/hooks/useDatabaseQuery';
import {DRAFTS_QUERY_KEY} from '../../../shared/hooks/useFormDraft';
import {DraftCard} from './DraftCard';

/** Offers to resume or discard each visit or property form that a killed process left unsaved. */
export function DraftBanner(): ReactElement[] {
  const {data: drafts = []} = useDatabaseQuery(DRAFTS_QUERY_KEY, listDrafts);
  return drafts.map(draft => <DraftCard key={`${draft.kind}:${draft.draftKey}`} draft={draft} />);
}
