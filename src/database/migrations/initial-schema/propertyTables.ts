export const PROPERTY_STATEMENTS = [
  `create table properties (
    id text not null primary key,
    neighbourhood text not null,
    block text not null,
    side text,
    street text not null,
    number text not null,
    complement text,
    type text not null check (type in ('R', 'C', 'TB', 'PE', 'O')),
    residentCount integer check (residentCount >= 0),
    latitude real check (latitude between -90 and 90),
    longitude real check (longitude between -180 and 180),
    gpsAccuracyM real check (gpsAccuracyM >= 0),
    isLowAccuracy integer not null check (isLowAccuracy in (0, 1)),
    isActive integer not null check (isActive in (0, 1)),
    createdAt integer not null,
    updatedAt integer not null,
    deletedAt integer,
    neighbourhoodKey text not null,
    blockKey text not null,
    orderInBlockKey text not null,
    addressKey text not null,
    searchText text not null,
    check ((latitude is null) = (longitude is null))
  ) strict`,
  `create index propertiesInListOrder
    on properties (neighbourhoodKey, blockKey, orderInBlockKey, id, isActive, type, searchText)
    where deletedAt is null`,
  'create index propertiesByAddress on properties (addressKey)',
  'create index propertiesByUpdateTime on properties (updatedAt, id)',
];
