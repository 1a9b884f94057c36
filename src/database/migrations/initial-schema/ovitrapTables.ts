export const OVITRAP_STATEMENTS = [
  `create table ovitraps (
    id text not null primary key,
    code text not null,
    propertyId text references properties (id),
    latitude real not null check (latitude between -90 and 90),
    longitude real not null check (longitude between -180 and 180),
    isActive integer not null check (isActive in (0, 1)),
    updatedAt integer not null,
    deletedAt integer,
    codeKey text not null
  ) strict, without rowid`,
  'create unique index ovitrapsByCode on ovitraps (codeKey) where deletedAt is null',
  'create index ovitrapsByProperty on ovitraps (propertyId)',
  `create table ovitrapReadings (
    id text not null primary key,
    ovitrapId text not null references ovitraps (id),
    installedOn text check (installedOn is date(installedOn)),
    collectedOn text not null check (collectedOn is date(collectedOn)),
    eggCount integer check (eggCount >= 0),
    status text not null check (status in ('OK', 'LOST', 'DRY', 'REMOVED', 'CLOSED')),
    updatedAt integer not null,
    deletedAt integer
  ) strict`,
  `create index ovitrapReadingsByOvitrap
    on ovitrapReadings (ovitrapId, deletedAt, collectedOn, eggCount, status)`,
  `create index ovitrapReadingsByDate
    on ovitrapReadings (collectedOn, ovitrapId, eggCount) where deletedAt is null`,
];
