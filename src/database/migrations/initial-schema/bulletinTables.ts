export const BULLETIN_STATEMENTS = [
  `create table bulletins (
    workDayId text not null references workDays (id),
    kind text not null check (kind in ('FAD01', 'LIRAA')),
    generatedAt integer not null,
    contentHash text not null,
    currentContentHash text,
    primary key (workDayId, kind)
  ) strict, without rowid`,
];
