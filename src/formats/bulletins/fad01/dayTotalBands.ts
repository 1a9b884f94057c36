import type {TFunction} from 'i18next';
import {DEPOSIT_CATEGORIES, PROPERTY_TYPES} from '../../../domain/codes';
import type {VisitTotals} from '../../../domain/totals/computeVisitTotals';
import {sumBy} from '../../../shared/utils/collections';
import {createHeadingBand, type Band, type Panel} from '../html/bands';
import {createColumn, createListColumn} from '../html/columns';
import {createSummaryTable} from '../html/tables';
import {limitProducts} from '../limitProducts';

/** One unit of `weight` is about 1 px. Above this sum, `listTables` move to a second band. */
const MAX_BAND_WEIGHT = 1020;
const MAX_SHORT_BLOCK_LIST_LENGTH = 26;

function listCountTables(totals: VisitTotals, t: TFunction): Panel[] {
  return [
    createSummaryTable(t('forms.dayTotals.workedProperties'), [
      ...PROPERTY_TYPES.map(type =>
        createColumn(type, 22, [totals.inspectedVisitCountByType[type]]),
      ),
      createColumn(t('forms.total'), 28, [totals.inspectedVisitCount]),
    ]),
    createSummaryTable(t('forms.propertyCount'), [
      createColumn(t('forms.fad01.focal'), 30, [totals.larvicideVisitCount]),
      createColumn(t('forms.fad01.perifocal'), 40, [totals.adulticideVisitCount]),
      createColumn(t('forms.dayTotals.inspected'), 36, [totals.inspectedVisitCount]),
      createColumn(t('forms.dayTotals.recovered'), 40, [totals.recoveredVisitCount]),
    ]),
    createSummaryTable(t('forms.dayTotals.pendingAndSamples'), [
      createColumn(t('forms.refused'), 38, [totals.refusedVisitCount]),
      createColumn(t('forms.closed'), 44, [totals.closedVisitCount]),
      createColumn(t('forms.dayTotals.tubes'), 36, [totals.tubeCount]),
    ]),
    createSummaryTable(t('forms.dayTotals.inspectedDeposits'), [
      ...DEPOSIT_CATEGORIES.map(category =>
        createColumn(category, 24, [totals.inspectedDepositCountByCategory[category]]),
      ),
      createColumn(t('forms.total'), 32, [totals.inspectedDepositCount]),
    ]),
    createSummaryTable(t('forms.dayTotals.deposits'), [
      createColumn(t('forms.dayTotals.eliminated'), 32, [totals.eliminatedDepositCount]),
      createColumn(t('forms.dayTotals.treated'), 32, [totals.treatedDepositCount]),
    ]),
  ];
}

/** With no product of a kind, one unnamed column prints its zero. */
function listProductTables(totals: VisitTotals, t: TFunction): Panel[] {
  const {larvicides, adulticides} = limitProducts(totals, t);
  const printedLarvicides = larvicides.length > 0 ? larvicides : [{product: null, grams: 0}];
  const printedAdulticides = adulticides.length > 0 ? adulticides : [{product: null, loads: 0}];
  return [
    createSummaryTable(
      t('forms.dayTotals.larvicideGrams'),
      printedLarvicides.map(({product, grams}) => createColumn(product ?? '', 60, [grams])),
    ),
    createSummaryTable(
      t('forms.dayTotals.adulticideLoads'),
      printedAdulticides.map(({product, loads}) => createColumn(product ?? '', 82, [loads])),
    ),
  ];
}

export function listDayTotalBands(
  totals: VisitTotals,
  completedBlocks: readonly string[],
  t: TFunction,
): Band[] {
  const hasLongBlockList = [totals.visitedBlocks, completedBlocks].some(
    blocks => blocks.join(', ').length > MAX_SHORT_BLOCK_LIST_LENGTH,
  );
  const blockWeight = hasLongBlockList ? 240 : 74;
  const countTables = listCountTables(totals, t);
  const listTables = [
    ...listProductTables(totals, t),
    createSummaryTable(t('forms.dayTotals.blocks'), [
      createListColumn(t('forms.dayTotals.workedBlocks'), blockWeight, totals.visitedBlocks),
      createListColumn(t('forms.dayTotals.completedBlocks'), blockWeight, completedBlocks),
    ]),
  ];
  const tables = [...countTables, ...listTables];
  const isSingleBand = sumBy(tables, table => table.weight) <= MAX_BAND_WEIGHT;
  return [
    createHeadingBand(t('forms.dayTotals.title')),
    ...(isSingleBand ? [tables] : [countTables, listTables]),
  ];
}
