import type {TFunction} from 'i18next';
import {splitSequence} from '../../../domain/addresses';
import {DEPOSIT_CATEGORIES} from '../../../domain/codes';
import type {VisitWithProperty} from '../../../domain/records';
import type {VisitTotals} from '../../../domain/totals/computeVisitTotals';
import {countTubes, getTubeRange, isVisitPending} from '../../../domain/visits/visitMeasures';
import {PENDING_STATUS_CODES, VISIT_TYPE_CODES} from '../../formCodes';
import {
  createColumn,
  createLeftAlignedColumn,
  createRotatedColumn,
  type ColumnNode,
} from '../html/columns';

/** Columns 1 to 11, the only ones that a pending visit fills. */
export function listIdentificationColumns(
  visits: readonly VisitWithProperty[],
  t: TFunction,
): ColumnNode[] {
  const properties = visits.map(visit => visit.property);
  const blocks = properties.map(property => splitSequence(property.block));
  const numbers = properties.map(property => splitSequence(property.number));
  const cells = {
    block: blocks.map(block => block.base),
    blockSequence: blocks.map(block => block.sequence),
    side: properties.map(property => property.side),
    street: properties.map(property => property.street),
    number: numbers.map(number => number.base),
    numberSequence: numbers.map(number => number.sequence),
    complement: properties.map(property => property.complement),
    propertyType: properties.map(property => property.type),
    entryTime: visits.map(visit => visit.entryTime),
    visitType: visits.map(visit => VISIT_TYPE_CODES[visit.visitType]),
    pending: visits.map(visit => PENDING_STATUS_CODES[visit.pendingStatus]),
  };
  return [
    createRotatedColumn(t('forms.blockNumber'), 30, cells.block),
    createRotatedColumn(t('forms.fad01.sequence'), 18, cells.blockSequence),
    createRotatedColumn(t('forms.fad01.side'), 20, cells.side),
    createLeftAlignedColumn(t('forms.fad01.street'), 177, cells.street),
    createColumn(t('forms.fad01.number'), 34, cells.number),
    createRotatedColumn(t('forms.fad01.sequence'), 18, cells.numberSequence),
    createRotatedColumn(t('forms.fad01.complement'), 48, cells.complement),
    createRotatedColumn(t('forms.fad01.propertyType'), 22, cells.propertyType),
    createRotatedColumn(t('forms.fad01.entryTime'), 33, cells.entryTime),
    createRotatedColumn(t('forms.fad01.visitType'), 18, cells.visitType),
    createRotatedColumn(t('forms.pending'), 18, cells.pending),
  ];
}

/** Columns 12 to 22. */
export function listInspectionColumns(
  visits: readonly VisitWithProperty[],
  totals: VisitTotals,
  t: TFunction,
): ColumnNode[] {
  const depositColumns = DEPOSIT_CATEGORIES.map(category => {
    const counts = visits.map(
      visit =>
        visit.depositCounts.find(count => count.category === category)?.inspectedCount || null,
    );
    return createColumn(category, 22, counts, [totals.inspectedDepositCountByCategory[category]]);
  });
  const tubeRanges = visits.map(visit => getTubeRange(visit.samples));
  const cells = {
    inspected: visits.map(visit => (isVisitPending(visit) ? null : 'X')),
    firstTube: tubeRanges.map(range => range?.tubeStart ?? null),
    lastTube: tubeRanges.map(range => range?.tubeEnd ?? null),
    tubeCount: visits.map(visit => countTubes(visit.samples) || null),
  };
  const tubeRangeColumns = [
    createRotatedColumn(t('forms.fad01.firstTube'), 27, cells.firstTube),
    createRotatedColumn(t('forms.fad01.lastTube'), 27, cells.lastTube),
  ];
  return [
    {heading: t('forms.fad01.inspectedDeposits'), rowSpan: 3, columns: depositColumns},
    createRotatedColumn(t('forms.fad01.inspected'), 22, cells.inspected, [
      totals.inspectedVisitCount,
    ]),
    {
      heading: t('forms.fad01.sampling'),
      columns: [
        {heading: t('forms.fad01.sampleNumber'), rowSpan: 2, columns: tubeRangeColumns},
        createRotatedColumn(t('forms.fad01.tubeCount'), 24, cells.tubeCount, [totals.tubeCount]),
      ],
    },
  ];
}
