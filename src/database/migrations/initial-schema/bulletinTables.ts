/** Returns a trigger that clears the cached hash of the bulletins that match `condition`. */
function createInvalidationTrigger(name: string, event: string, condition: string): string {
  return `create trigger ${name} after ${event} begin
    update bulletins set currentContentHash = null where ${condition};
  end`;
}

export const BULLETIN_STATEMENTS = [
  `create table bulletins (
    workDayId text not null references workDays (id),
    kind text not null check (kind in ('FAD01', 'LIRAA')),
    generatedAt integer not null,
    contentHash text not null,
    currentContentHash text,
    primary key (workDayId, kind)
  ) strict, without rowid`,
  // Deposit counts, treatments and new samples are written with their visit, so need no trigger.
  createInvalidationTrigger('visitInserted', 'insert on visits', 'workDayId = new.workDayId'),
  createInvalidationTrigger('visitDeleted', 'delete on visits', 'workDayId = old.workDayId'),
  createInvalidationTrigger(
    'visitUpdated',
    'update on visits',
    'workDayId in (old.workDayId, new.workDayId)',
  ),
  createInvalidationTrigger(
    'sampleUpdated',
    'update on samples',
    'workDayId = (select workDayId from visits where id = new.visitId)',
  ),
  createInvalidationTrigger(
    'propertyUpdated',
    'update on properties',
    'workDayId in (select workDayId from visits where propertyId = new.id)',
  ),
  createInvalidationTrigger('workDayUpdated', 'update on workDays', 'workDayId = new.id'),
];
