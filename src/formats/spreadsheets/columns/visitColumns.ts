import {MAX_DEPOSIT_COUNT, MAX_TUBE_NUMBER} from '../../../config/limits';
import {
  ACTIVITY_ABBREVIATIONS,
  DEPOSIT_CATEGORIES,
  type DepositCategory,
} from '../../../domain/codes';
import {getEpidemiologicalWeek} from '../../../domain/dates';
import type {DepositCount, Property, Visit, WorkDay} from '../../../domain/records';
import {isVisitTreated} from '../../../domain/totals/computeVisitTotals';
import {
  countEliminatedDeposits,
  countTubes,
  getTubeRange,
  hasAdulticideApplied,
  hasLarvicideApplied,
  isVisitPending,
} from '../../../domain/visits/visitMeasures';
import {memoizeByKey} from '../../../shared/utils/memoizeByKey';
import {PENDING_STATUS_CODES, VISIT_TYPE_CODES} from '../../formCodes';
import {ACTIVITY, PENDING_STATUS, VISIT_TYPE} from '../cells/codeCells';
import {CYCLE, DATE, TIME} from '../cells/dateCells';
import {allowBlank, allowEmpty} from '../cells/emptyCells';
import {
  createCountFormat,
  createIntegerFormat,
  GPS_ACCURACY,
  PRODUCT_QUANTITY,
} from '../cells/numberCells';
import {OPTIONAL_TEXT, REQUIRED_TEXT} from '../cells/textCells';
import {defineColumn, getHeaders, type Column} from './Column';
import {defineCoordinateColumns} from './coordinateColumns';
import {ADDRESS_COLUMNS, PROPERTY_COLUMNS} from './propertyColumns';

export interface SpreadsheetVisitRow {
  visit: Visit;
  property: Property;
  workDay: WorkDay;
}

type VisitColumns = Record<string, Column<SpreadsheetVisitRow>>;

const CHECK_MARK = 'X';
const DEPOSIT_COUNT = createCountFormat(MAX_DEPOSIT_COUNT);
const DEPOSIT_TOTAL = allowEmpty(createCountFormat(MAX_DEPOSIT_COUNT * DEPOSIT_CATEGORIES.length));
const TUBE_NUMBER = allowBlank(createIntegerFormat(0, MAX_TUBE_NUMBER));
const WEEK_NUMBER = createIntegerFormat(1, 53);

const getWeekNumber = memoizeByKey(date => getEpidemiologicalWeek(date).weekNumber);

function findDepositCount(visit: Visit, category: DepositCategory): DepositCount | undefined {
  return visit.depositCounts.find(count => count.category === category);
}

/** Returns null until a sample has a result. */
function countPositiveSamples({samples}: Visit): number | null {
  return samples.some(sample => sample.isPositive !== null)
    ? samples.filter(sample => sample.isPositive).length
    : null;
}

export const HEADER_COLUMNS = {
  municipality: defineColumn('municipality', OPTIONAL_TEXT, row => row.workDay.municipality, {
    width: 22,
    synonyms: ['Cidade'],
  }),
  neighbourhood: PROPERTY_COLUMNS.neighbourhood,
  date: defineColumn('date', DATE, row => row.workDay.date, {
    synonyms: ['Data da visita', 'Data da atividade', 'Visit date'],
  }),
  cycle: defineColumn('cycle', CYCLE, row => row.workDay.cycle, {
    synonyms: ['Ciclo/ano', 'Cycle/year'],
  }),
  activity: defineColumn('activity', ACTIVITY, row => ACTIVITY_ABBREVIATIONS[row.workDay.activity]),
  agentName: defineColumn('agentName', REQUIRED_TEXT, row => row.workDay.agentName, {
    width: 24,
    synonyms: ['Nome do agente', 'ACE', 'Agent name'],
  }),
} satisfies VisitColumns;

export const ENTRY_COLUMNS = {
  entryTime: defineColumn('entryTime', TIME, row => row.visit.entryTime, {
    synonyms: ['Hora', 'Horário', 'Hora entrada', 'Time'],
  }),
  visitType: defineColumn('visitType', VISIT_TYPE, row => VISIT_TYPE_CODES[row.visit.visitType], {
    synonyms: ['Tipo de visita', 'Tipo da visita', 'Visit type'],
  }),
  pendingStatus: defineColumn(
    'pendingStatus',
    PENDING_STATUS,
    row => PENDING_STATUS_CODES[row.visit.pendingStatus] || null,
  ),
} satisfies VisitColumns;

export const DEPOSIT_COLUMNS = DEPOSIT_CATEGORIES.map(category => ({
  category,
  inspectedCount: defineColumn(
    {en: category, 'pt-BR': category},
    DEPOSIT_COUNT,
    (row: SpreadsheetVisitRow) => findDepositCount(row.visit, category)?.inspectedCount || null,
    {width: 7},
  ),
  eliminatedCount: defineColumn(
    getHeaders('eliminatedCount', ` ${category}`),
    DEPOSIT_COUNT,
    (row: SpreadsheetVisitRow) => findDepositCount(row.visit, category)?.eliminatedCount || null,
  ),
}));

export const INSPECTION_COLUMNS = {
  isInspected: defineColumn('isInspected', OPTIONAL_TEXT, row =>
    isVisitPending(row.visit) ? null : CHECK_MARK,
  ),
  tubeStart: defineColumn(
    'tubeStart',
    TUBE_NUMBER,
    row => getTubeRange(row.visit.samples)?.tubeStart ?? null,
  ),
  tubeEnd: defineColumn(
    'tubeEnd',
    TUBE_NUMBER,
    row => getTubeRange(row.visit.samples)?.tubeEnd ?? null,
  ),
  tubeCount: defineColumn('tubeCount', TUBE_NUMBER, row => countTubes(row.visit.samples) || null),
  eliminatedTotal: defineColumn(
    'eliminatedTotal',
    DEPOSIT_TOTAL,
    row => countEliminatedDeposits(row.visit) || null,
  ),
} satisfies VisitColumns;

export const TREATMENT_COLUMNS = {
  isTreated: defineColumn('isTreated', OPTIONAL_TEXT, row =>
    isVisitTreated(row.visit) ? CHECK_MARK : null,
  ),
  larvicideProduct: defineColumn(
    'larvicideProduct',
    OPTIONAL_TEXT,
    row => (hasLarvicideApplied(row.visit) && row.visit.treatment?.larvicideProduct) || null,
    {width: 18},
  ),
  larvicideGrams: defineColumn(
    'larvicideGrams',
    PRODUCT_QUANTITY,
    row => row.visit.treatment?.larvicideGrams || null,
  ),
  treatedDepositCount: defineColumn(
    'treatedDepositCount',
    DEPOSIT_COUNT,
    row => row.visit.treatment?.treatedDepositCount || null,
  ),
  adulticideProduct: defineColumn(
    'adulticideProduct',
    OPTIONAL_TEXT,
    row => (hasAdulticideApplied(row.visit) && row.visit.treatment?.adulticideProduct) || null,
    {width: 18},
  ),
  adulticideLoads: defineColumn(
    'adulticideLoads',
    PRODUCT_QUANTITY,
    row => row.visit.treatment?.adulticideLoads || null,
  ),
} satisfies VisitColumns;

export const DETAIL_COLUMNS = {
  positiveSampleCount: defineColumn('positiveSampleCount', TUBE_NUMBER, row =>
    countPositiveSamples(row.visit),
  ),
  ...defineCoordinateColumns((row: SpreadsheetVisitRow) => row.visit),
  gpsAccuracyM: defineColumn('gpsAccuracyM', GPS_ACCURACY, row => row.visit.gpsAccuracyM),
  epidemiologicalWeek: defineColumn('epidemiologicalWeek', WEEK_NUMBER, row =>
    getWeekNumber(row.workDay.date),
  ),
} satisfies VisitColumns;

/** The columns that describe the visit itself, as opposed to its work day or its property. */
export const FINDING_COLUMNS: ReadonlyArray<Column<SpreadsheetVisitRow>> = [
  ...Object.values(ENTRY_COLUMNS),
  ...DEPOSIT_COLUMNS.map(columns => columns.inspectedCount),
  ...Object.values(INSPECTION_COLUMNS),
  ...Object.values(TREATMENT_COLUMNS),
  ...DEPOSIT_COLUMNS.map(columns => columns.eliminatedCount),
  ...Object.values(DETAIL_COLUMNS),
];

/** In the order of the bulletin: its header, its grid, then what the form lacks. */
export const VISIT_COLUMNS: ReadonlyArray<Column<SpreadsheetVisitRow>> = [
  ...Object.values(HEADER_COLUMNS),
  ...Object.values(ADDRESS_COLUMNS),
  ...FINDING_COLUMNS,
];
