import {createFakeFileSystem} from '../dev/fakes/fakeFileSystem';
import {applyMergePlan} from '../src/database/merge/applyMergePlan';
import {planMerge} from '../src/database/merge/planMerge';
import {toOvitrap} from '../src/database/records/ovitrapRecords';
import {toProperty} from '../src/database/records/propertyRecords';
import {attachVisitDetails} from '../src/database/records/visitRecords';
import {toWorkDay} from '../src/database/records/workDayRecords';
import type {Database} from '../src/database/tables';
import type {ImportSource} from '../src/domain/merge/ImportSource';
import {
  createPropertyIdDeriver,
  deriveOvitrapId,
  deriveSampleId,
  deriveVisitId,
  deriveWorkDayId,
} from '../src/domain/merge/naturalKeys';
import {isLive} from '../src/domain/merge/recordComparison';
import {mapTables} from '../src/domain/merge/recordMaps';
import {
  createEmptyRecordSet,
  type OvitrapReading,
  type Property,
  type RecordSet,
  type Visit,
  type WorkDay,
} from '../src/domain/records';
import {exportBackup} from '../src/features/backup/utils/exportBackup';
import {exportCsv} from '../src/features/export/utils/exportVisits';
import {readBackup} from '../src/formats/backup/readBackup';
import {ignoreProgress} from '../src/shared/utils/progress';
import {
  buildOvitrap,
  buildOvitrapReading,
  buildProperty,
  buildSettings,
  buildVisit,
  buildWorkDay,
  TEST_NOW,
  TEST_TODAY,
} from './factories';
import {buildVisitRow} from './spreadsheetSupport';

/** One visit with its property and its work day. */
export function buildVisitWithParents(overrides: Partial<Visit> = {}) {
  const {property, workDay, visit} = buildVisitRow({visit: overrides});
  const records = {properties: [property], workDays: [workDay], visits: [visit]};
  return {property, workDay, visit, records};
}

/** A file whose records have ids, such as a backup. */
export function buildSource(
  records: Partial<RecordSet>,
  overrides: Partial<ImportSource> = {},
): ImportSource {
  return {
    kind: 'BACKUP',
    agentName: 'Bruno Lima',
    municipality: 'Vila Serena',
    datedAt: TEST_NOW,
    exportedRecords: {...createEmptyRecordSet(), ...records},
    derivedRecords: createEmptyRecordSet(),
    ignoredColumns: [],
    invalidRows: [],
    ...overrides,
  };
}

function buildDerivedSource(kind: ImportSource['kind'], rows: Partial<RecordSet>) {
  const derivedRecords = {...createEmptyRecordSet(), ...rows};
  return buildSource({}, {kind, agentName: null, datedAt: null, derivedRecords});
}

function buildDerivedProperties(rows: Array<Partial<Property>>) {
  const derivePropertyId = createPropertyIdDeriver();
  return rows
    .map(row => buildProperty({...row, createdAt: 0, updatedAt: 0}))
    .map(property => ({...property, id: derivePropertyId(property)}));
}

export function buildPropertyListSource(rows: Array<Partial<Property>>) {
  return buildDerivedSource('PROPERTIES', {properties: buildDerivedProperties(rows)});
}

/** A CSV row without ids. By default it has the natural keys of buildVisitWithParents. */
export function buildDerivedVisitSource(
  values: Partial<Visit> = {},
  header: Partial<WorkDay> = {},
) {
  const properties = buildDerivedProperties([{}]);
  const workDay = buildWorkDay({...header, updatedAt: 0});
  const workDayId = deriveWorkDayId(workDay);
  const visit = buildVisit({...values, workDayId, propertyId: properties[0].id, updatedAt: 0});
  const id = deriveVisitId(visit);
  const samples = visit.samples.map(sample => ({
    ...sample,
    id: deriveSampleId(id, sample.tubeStart),
    resultUpdatedAt: sample.isPositive === null ? null : 0,
  }));
  return buildDerivedSource('VISITS', {
    properties,
    workDays: [{...workDay, id: workDayId}],
    visits: [{...visit, id, samples}],
  });
}

export function buildDerivedReadingSource(code: string, values: Partial<OvitrapReading> = {}) {
  const ovitrapId = deriveOvitrapId(code);
  return buildDerivedSource('OVITRAP_READINGS', {
    ovitraps: [buildOvitrap({id: ovitrapId, code, updatedAt: 0})],
    ovitrapReadings: [buildOvitrapReading({...values, ovitrapId, updatedAt: 0})],
  });
}

/** Imports `sources` in one merge, and resolves its plan. */
export async function importSources(database: Database, ...sources: ImportSource[]) {
  const plan = await planMerge(database, sources);
  await applyMergePlan(database, plan);
  return plan;
}

export async function createBackupText(database: Database, now = TEST_NOW) {
  const fileSystem = createFakeFileSystem();
  return fileSystem.readText(await exportBackup(database, fileSystem, now));
}

export async function createCsvText(database: Database) {
  const fileSystem = createFakeFileSystem();
  const context = {database, fileSystem, settings: buildSettings(), today: TEST_TODAY};
  const [path] = await exportCsv({...context, reportProgress: ignoreProgress}, {});
  return fileSystem.readText(path);
}

export async function importBackupText(database: Database, text: string) {
  return importSources(database, await readBackup(text));
}

/** Reads every record, tombstones included, in id order. */
export async function readAllRecords(database: Database): Promise<RecordSet> {
  const properties = await database.selectFrom('properties').selectAll().orderBy('id').execute();
  const workDays = await database.selectFrom('workDays').selectAll().orderBy('id').execute();
  const visits = await database.selectFrom('visits').selectAll().orderBy('id').execute();
  const ovitraps = await database.selectFrom('ovitraps').selectAll().orderBy('id').execute();
  const readings = await database.selectFrom('ovitrapReadings').selectAll().orderBy('id').execute();
  return {
    properties: properties.map(toProperty),
    workDays: workDays.map(toWorkDay),
    visits: await attachVisitDetails(database, visits),
    ovitraps: ovitraps.map(toOvitrap),
    ovitrapReadings: readings,
  };
}

export async function countLiveRecords(database: Database) {
  const records = await readAllRecords(database);
  return mapTables(tableName => records[tableName].filter(isLive).length);
}
