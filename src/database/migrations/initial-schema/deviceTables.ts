export const DEVICE_STATEMENTS = [
  `create table settings (
    id integer primary key check (id = 1),
    municipality text not null,
    stateCode text,
    agentName text not null,
    agentCode text,
    defaultCycle integer not null check (defaultCycle >= 1),
    language text not null check (language in ('en', 'pt-BR')),
    isBaseMapEnabled integer not null check (isBaseMapEnabled in (0, 1)),
    hasSeenLocationReason integer not null check (hasSeenLocationReason in (0, 1)),
    lastBackupAt integer,
    lastOpenedWorkDayId text,
    pinHash text,
    failedPinAttemptCount integer not null check (failedPinAttemptCount >= 0),
    pendingPinDelayMs integer not null check (pendingPinDelayMs >= 0)
  ) strict`,
  `create table drafts (
    kind text not null check (kind in ('VISIT', 'PROPERTY')),
    draftKey text not null,
    contentJson text not null,
    updatedAt integer not null,
    primary key (kind, draftKey)
  ) strict`,
];
