export const VISIT_STATEMENTS = [
  `create table visits (
    id text not null primary key,
    workDayId text not null references workDays (id),
    propertyId text not null references properties (id),
    entryTime text not null check (entryTime glob '[0-2][0-9]:[0-5][0-9]'),
    visitType text not null check (visitType in ('NORMAL', 'RECOVERY')),
    pendingStatus text not null check (pendingStatus in ('NONE', 'CLOSED', 'REFUSED')),
    latitude real check (latitude between -90 and 90),
    longitude real check (longitude between -180 and 180),
    gpsAccuracyM real check (gpsAccuracyM >= 0),
    isLowAccuracy integer not null check (isLowAccuracy in (0, 1)),
    createdAt integer not null,
    updatedAt integer not null,
    deletedAt integer,
    inspectedDepositCount integer not null,
    eliminatedDepositCount integer not null,
    hasSamples integer not null,
    hasTreatment integer not null,
    check ((latitude is null) = (longitude is null))
  ) strict, without rowid`,
  `create index visitsByWorkDay on visits (
    workDayId, deletedAt, pendingStatus, propertyId,
    inspectedDepositCount, eliminatedDepositCount, hasSamples, hasTreatment
  )`,
  'create index visitsByProperty on visits (propertyId, deletedAt, pendingStatus, workDayId)',
  `create table depositCounts (
    visitId text not null references visits (id),
    category text not null check (category in ('A1', 'A2', 'B', 'C', 'D1', 'D2', 'E')),
    inspectedCount integer not null check (inspectedCount >= 0),
    eliminatedCount integer not null check (eliminatedCount between 0 and inspectedCount),
    primary key (visitId, category)
  ) strict, without rowid`,
  `create table treatments (
    visitId text not null primary key references visits (id),
    larvicideProduct text,
    larvicideGrams real not null check (larvicideGrams >= 0),
    treatedDepositCount integer not null check (treatedDepositCount >= 0),
    adulticideProduct text,
    adulticideLoads real not null check (adulticideLoads >= 0)
  ) strict, without rowid`,
  `create index treatmentsByLarvicide on treatments (larvicideProduct)
    where larvicideProduct is not null`,
  `create index treatmentsByAdulticide on treatments (adulticideProduct)
    where adulticideProduct is not null`,
  `create table samples (
    id text not null primary key,
    visitId text not null references visits (id),
    sampleNumber text not null,
    tubeStart integer not null check (tubeStart >= 0),
    tubeEnd integer not null check (tubeEnd >= tubeStart),
    depositCategory text check (depositCategory in ('A1', 'A2', 'B', 'C', 'D1', 'D2', 'E')),
    isPositive integer check (isPositive in (0, 1)),
    hasAlbopictus integer check (hasAlbopictus in (0, 1)),
    resultUpdatedAt integer
  ) strict, without rowid`,
  'create index samplesByVisit on samples (visitId, isPositive)',
  'create index samplesByResult on samples (isPositive, visitId)',
];
