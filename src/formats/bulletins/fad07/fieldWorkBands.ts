import type {TFunction} from 'i18next';
import type {WeeklySummary} from '../../../domain/bulletins/weeklySummaries';
import {DEPOSIT_CATEGORIES, PROPERTY_TYPES} from '../../../domain/codes';
import type {LarvicideTotal} from '../../../domain/totals/computeProductTotals';
import type {VisitTotals} from '../../../domain/totals/computeVisitTotals';
import {createField, createHeadingBand, type Band} from '../html/bands';
import {createColumn, type Column} from '../html/columns';
import {limitProducts} from '../limitProducts';
import {createBoxTable, formatBoxLabel} from './numberedBoxes';

/** Boxes 13 to 35. */
function listCountBands({header, totals}: WeeklySummary, t: TFunction): Band[] {
  return [
    [
      createBoxTable(t('forms.dayTotals.blocks'), 13, [
        createColumn(t('forms.fad07.completedBlocks'), 1.3, [header.completedBlocks.length]),
      ]),
      createBoxTable(t('forms.fad07.workedProperties'), 14, [
        ...PROPERTY_TYPES.map(type =>
          createColumn(t(`forms.fad07.types.${type}`), 1, [totals.inspectedVisitCountByType[type]]),
        ),
        createColumn(t('forms.total'), 1, [totals.inspectedVisitCount]),
      ]),
    ],
    [
      createBoxTable(t('forms.propertyCount'), 20, [
        createColumn(t('forms.fad07.focalTreatment'), 1, [totals.larvicideVisitCount]),
        createColumn(t('forms.fad07.perifocalTreatment'), 1, [totals.adulticideVisitCount]),
        createColumn(t('forms.fad07.inspected'), 1, [totals.inspectedVisitCount]),
      ]),
      createBoxTable(t('forms.dayTotals.tubes'), 23, [
        createColumn(t('forms.fad07.collectedSamples'), 1.3, [totals.tubeCount]),
      ]),
      createBoxTable(t('forms.pending'), 24, [
        createColumn(t('forms.refused'), 1, [totals.refusedVisitCount]),
        createColumn(t('forms.closed'), 1, [totals.closedVisitCount]),
        createColumn(t('forms.fad07.recovered'), 1, [totals.recoveredVisitCount]),
      ]),
    ],
    [
      createBoxTable(t('forms.fad07.inspectedDeposits'), 27, [
        ...DEPOSIT_CATEGORIES.map(category =>
          createColumn(category, 1, [totals.inspectedDepositCountByCategory[category]]),
        ),
        createColumn(t('forms.total'), 1, [totals.inspectedDepositCount]),
      ]),
      createBoxTable(t('forms.fad07.elimination'), 35, [
        createColumn(t('forms.fad07.eliminatedDeposits'), 1.8, [totals.eliminatedDepositCount]),
      ]),
    ],
  ];
}

function listLarvicideColumns(larvicides: readonly LarvicideTotal[], t: TFunction): Column[] {
  const products = larvicides.map(larvicide => larvicide.product);
  const grams = larvicides.map(larvicide => larvicide.grams);
  const counts = larvicides.map(larvicide => larvicide.treatedDepositCount);
  return [
    createColumn(t('forms.productType'), 1.2, products),
    createColumn(t('forms.grams'), 1, grams),
    createColumn(t('forms.treatedDeposits'), 1, counts),
  ];
}

/** Boxes 36 to 43. Each line holds two larvicides and one adulticide. */
function createProductBand(totals: VisitTotals, t: TFunction): Band {
  const {larvicides, adulticides} = limitProducts(totals, t);
  const larvicideTables = [36, 39].map((firstBoxNumber, tableIndex) => {
    const title = t('forms.numberedLarvicide', {position: tableIndex + 1});
    const tableLarvicides = larvicides.filter((_larvicide, index) => index % 2 === tableIndex);
    return createBoxTable(title, firstBoxNumber, listLarvicideColumns(tableLarvicides, t));
  });
  const products = adulticides.map(adulticide => adulticide.product);
  const loads = adulticides.map(adulticide => adulticide.loads);
  return [
    ...larvicideTables,
    createBoxTable(t('forms.adulticide'), 42, [
      createColumn(t('forms.productType'), 1.2, products),
      createColumn(t('forms.loads'), 1, loads),
    ]),
  ];
}

export function listFieldWorkBands(summary: WeeklySummary, t: TFunction): Band[] {
  return [
    createHeadingBand(t('forms.fad07.fieldWork')),
    ...listCountBands(summary, t),
    createProductBand(summary.totals, t),
    [
      createField(formatBoxLabel(44, t('forms.fad07.agentCount')), summary.agentNames.length, 1),
      createField(formatBoxLabel(45, t('forms.fad07.dayCount')), summary.dates.length, 1),
    ],
  ];
}
