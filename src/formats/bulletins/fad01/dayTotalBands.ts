import type {TFunction} from 'i18next';
import {DEPOSIT_CATEGORIES, PROPERTY_TYPES} from '../../../domain/codes';
import type {VisitTotals} from '../../../domain/totals/computeVisitTotals';
import {createHeadingBand, type Band, type Panel} from '../html/bands';
import {createColumn, createListColumn, type Column} from '../html/columns';
import {createSummaryTable} from '../html/tables';
import {limitProducts} from '../limitProducts';

// Past either limit, the products and blocks take a band of their own.
const MAX_INLINE_PRODUCT_COUNT = 3;
const MAX_INLINE_BLOCK_LIST_LENGTH = 26;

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
  ];
}

/** With no product of a kind, one unnamed column prints its zero. */
function listProductColumns(totals: VisitTotals, t: TFunction): Column[] {
  const {larvicides, adulticides} = limitProducts(totals, t);
  const printedLarvicides = larvicides.length > 0 ? larvicides : [{product: null, grams: 0}];
  const printedAdulticides = adulticides.length > 0 ? adulticides : [{product: null, loads: 0}];
  const loadUnit = t('forms.dayTotals.loadUnit');
  return [
    ...printedLarvicides.map(({product, grams}) =>
      createColumn(`${product ?? t('forms.dayTotals.larvicide')} (g)`, 58, [grams]),
    ),
    ...printedAdulticides.map(({product, loads}) =>
      createColumn(`${product ?? t('forms.adulticide')} (${loadUnit})`, 58, [loads]),
    ),
  ];
}

export function listDayTotalBands(
  totals: VisitTotals,
  completedBlocks: readonly string[],
  t: TFunction,
): Band[] {
  const productColumns = listProductColumns(totals, t);
  const isSingleBand =
    productColumns.length <= MAX_INLINE_PRODUCT_COUNT &&
    [totals.visitedBlocks, completedBlocks].every(
      blocks => blocks.join(', ').length <= MAX_INLINE_BLOCK_LIST_LENGTH,
    );
  const blockWeight = isSingleBand ? 76 : 240;
  const countTables = listCountTables(totals, t);
  const listTables = [
    createSummaryTable(t('forms.dayTotals.depositsAndProducts'), [
      createColumn(t('forms.dayTotals.eliminated'), 32, [totals.eliminatedDepositCount]),
      createColumn(t('forms.dayTotals.treated'), 32, [totals.treatedDepositCount]),
      ...productColumns,
    ]),
    createSummaryTable(t('forms.dayTotals.blocks'), [
      createListColumn(t('forms.dayTotals.workedBlocks'), blockWeight, totals.visitedBlocks),
      createListColumn(t('forms.dayTotals.completedBlocks'), blockWeight, completedBlocks),
    ]),
  ];
  const tableBands = isSingleBand ? [[...countTables, ...listTables]] : [countTables, listTables];
  return [createHeadingBand(t('forms.dayTotals.title')), ...tableBands];
}
