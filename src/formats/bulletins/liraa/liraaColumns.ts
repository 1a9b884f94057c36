import type {TFunction} from 'i18next';
import {DEPOSIT_CATEGORIES, type PendingStatus} from '../../../domain/codes';
import type {Visit, VisitWithProperty} from '../../../domain/records';
import {computeLabTotals, type LabTotals} from '../../../domain/totals/computeLabTotals';
import {computeVisitTotals, type VisitTotals} from '../../../domain/totals/computeVisitTotals';
import {countTubes, getTubeRange} from '../../../domain/visits/visitMeasures';
import {joinDetails} from '../../../shared/utils/text';
import {
  createColumn,
  createLeftAlignedColumn,
  createRotatedColumn,
  type Column,
  type ColumnGroup,
} from '../html/columns';

const STATUS_CODES: Record<PendingStatus, string> = {NONE: 'T', CLOSED: 'F', REFUSED: 'R'};
const COUNT_WEIGHT = 26;

function formatTubeRange(visit: Visit, t: TFunction): string | null {
  const range = getTubeRange(visit.samples);
  if (range === null) {
    return null;
  }
  return range.tubeStart === range.tubeEnd
    ? String(range.tubeStart)
    : t('forms.liraa.tubeRange', range);
}

/** Columns 1 to 14. Each total column has the sheet's total, then the day's. */
export function createFieldGroup(
  visits: readonly VisitWithProperty[],
  dayTotals: VisitTotals,
  t: TFunction,
): ColumnGroup {
  const totalRows = [computeVisitTotals(visits), dayTotals];
  const properties = visits.map(visit => visit.property);
  const cells = {
    block: properties.map(property => property.block),
    street: properties.map(property => property.street),
    number: properties.map(({number, complement}) => joinDetails([number, complement])),
    vacantLot: properties.map(property => (property.type === 'TB' ? 'X' : null)),
    status: visits.map(visit => STATUS_CODES[visit.pendingStatus]),
    tubeRange: visits.map(visit => formatTubeRange(visit, t)),
    tubes: visits.map(visit => countTubes(visit.samples) || null),
  };
  const totals = {
    vacantLot: totalRows.map(row => row.inspectedVisitCountByType.TB),
    status: totalRows.map(row => row.inspectedVisitCount),
    tubes: totalRows.map(row => row.tubeCount),
  };
  const sampleColumns = DEPOSIT_CATEGORIES.map(category => {
    const counts = visits.map(
      visit => visit.samples.filter(sample => sample.depositCategory === category).length || null,
    );
    const sums = totalRows.map(row => row.sampleCountByCategory[category]);
    return createColumn(category, COUNT_WEIGHT, counts, sums);
  });
  return {
    heading: t('forms.liraa.field'),
    columns: [
      createRotatedColumn(t('forms.blockNumber'), 40, cells.block),
      createLeftAlignedColumn(t('forms.liraa.street'), 240, cells.street),
      createColumn(t('forms.liraa.number'), 100, cells.number),
      createColumn('TB', COUNT_WEIGHT, cells.vacantLot, totals.vacantLot),
      createRotatedColumn(t('forms.liraa.status'), COUNT_WEIGHT, cells.status, totals.status),
      {heading: t('forms.liraa.containersWithLarvae'), columns: sampleColumns},
      createColumn(t('forms.liraa.sampleNumbers'), 70, cells.tubeRange),
      createRotatedColumn(t('forms.liraa.tubeCount'), COUNT_WEIGHT, cells.tubes, totals.tubes),
    ],
  };
}

/** Columns 15 to 25, which are blank until there is a result. */
export function createLaboratoryGroup(
  visits: readonly VisitWithProperty[],
  dayTotals: LabTotals,
  t: TFunction,
): ColumnGroup {
  const rows = visits.map(visit => computeLabTotals([visit]));
  const totalRows = [computeLabTotals(visits), dayTotals];

  function createLabColumn(heading: string, getCount: (row: LabTotals) => number | null): Column {
    return createColumn(heading, COUNT_WEIGHT, rows.map(getCount), totalRows.map(getCount));
  }

  const tubeColumns = [
    createLabColumn(t('forms.liraa.examined'), row => row.examinedTubeCount),
    createLabColumn(t('forms.aegypti'), row => row.aegypti?.tubeCount ?? null),
    createLabColumn(t('forms.albopictus'), row => row.albopictus?.tubeCount ?? null),
  ].map(column => ({...column, isRotated: true}));
  const aegyptiColumns = DEPOSIT_CATEGORIES.map(category =>
    createLabColumn(category, row => row.aegypti?.depositCountByCategory[category] ?? null),
  );
  const albopictusColumn = createLabColumn(
    t('forms.liraa.albopictusContainers'),
    row => row.albopictus?.depositCount ?? null,
  );
  return {
    heading: t('forms.liraa.laboratory'),
    columns: [
      {heading: t('forms.liraa.tubeCount'), columns: tubeColumns},
      {heading: t('forms.liraa.aegyptiContainers'), columns: aegyptiColumns},
      {...albopictusColumn, weight: 62},
    ],
  };
}
