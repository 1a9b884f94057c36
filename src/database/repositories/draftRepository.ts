import type {Draft, DraftId} from '../../domain/drafts/Draft';
import type {Database, DraftRow} from '../tables';

function toDraft<Values>({contentJson, ...row}: DraftRow): Draft<Values> {
  return {...JSON.parse(contentJson), ...row};
}

export async function findDraft<Values>(
  database: Database,
  {kind, draftKey}: DraftId,
): Promise<Draft<Values> | null> {
  const row = await database
    .selectFrom('drafts')
    .selectAll()
    .where('kind', '=', kind)
    .where('draftKey', '=', draftKey)
    .executeTakeFirst();
  return row ? toDraft(row) : null;
}

/** Newest first. */
export async function listDrafts(database: Database): Promise<Draft[]> {
  const rows = await database
    .selectFrom('drafts')
    .selectAll()
    .orderBy('updatedAt', 'desc')
    .execute();
  return rows.map(toDraft);
}

export async function saveDraft(database: Database, draft: Draft): Promise<void> {
  const {kind, draftKey, updatedAt, ...content} = draft;
  await database
    .insertInto('drafts')
    .orReplace()
    .values({kind, draftKey, updatedAt, contentJson: JSON.stringify(content)})
    .execute();
}

export async function deleteDraft(database: Database, {kind, draftKey}: DraftId): Promise<void> {
  await database
    .deleteFrom('drafts')
    .where('kind', '=', kind)
    .where('draftKey', '=', draftKey)
    .execute();
}
