import type {TFunction} from 'i18next';
import {DEPOSIT_CATEGORIES, PROPERTY_TYPES} from '../../../domain/codes';
import type {LabTotals, SpeciesTotals} from '../../../domain/totals/computeLabTotals';
import {getNaturalSortKey, joinDetails} from '../../../shared/utils/text';
import {createHeadingBand, type Band} from '../html/bands';
import {
  createColumn,
  createLeftAlignedColumn,
  createListColumn,
  type Column,
} from '../html/columns';
import {createSummaryTable} from '../html/tables';
import {BOX_HEIGHT, numberColumns} from './numberedBoxes';

const SPECIMEN_STAGES = ['larvae', 'pupae', 'exuviae', 'adults'] as const;
const BLOCK_LIST_HEIGHT = 41;

function excludeBlocks(blocks: readonly string[], excludedBlocks: readonly string[]): string[] {
  const excludedKeys = new Set(excludedBlocks.map(getNaturalSortKey));
  return blocks.filter(block => !excludedKeys.has(getNaturalSortKey(block)));
}

/** Boxes 64 to 66. */
function createBlockBand({aegypti, albopictus}: LabTotals, t: TFunction): Band {
  const aegyptiBlocks = aegypti?.blocks ?? [];
  const albopictusBlocks = albopictus?.blocks ?? [];
  const aegyptiOnlyBlocks = excludeBlocks(aegyptiBlocks, albopictusBlocks);
  const albopictusOnlyBlocks = excludeBlocks(albopictusBlocks, aegyptiBlocks);
  const sharedBlocks = excludeBlocks(aegyptiBlocks, aegyptiOnlyBlocks);
  const columns = numberColumns(64, [
    createListColumn(t('forms.fad07.aegyptiOnly'), 1, aegyptiOnlyBlocks),
    createListColumn(t('forms.fad07.albopictusOnly'), 1, albopictusOnlyBlocks),
    createListColumn(t('forms.fad07.bothSpecies'), 1, sharedBlocks),
  ]);
  return [createSummaryTable(t('forms.fad07.positiveBlocks'), columns, BLOCK_LIST_HEIGHT)];
}

/** Boxes 46 to 66. The app records no other species and no specimen counts, so those print blank. */
export function listLaboratoryBands(labTotals: LabTotals, t: TFunction): Band[] {
  const isProvisional = labTotals.awaitingSampleCount > 0;
  const sectionHeading = joinDetails([
    t('forms.fad07.laboratory'),
    isProvisional && t('dashboard.provisional', {count: labTotals.awaitingSampleCount}),
  ]);
  // A category with no examined sample is known to be 0 only once every sample has a result.
  const defaultCount = isProvisional ? null : 0;
  const rows = [labTotals.aegypti, labTotals.albopictus];
  const aedesNames = [t('forms.aegypti'), t('forms.albopictus')];
  const allNames = [...aedesNames, t('forms.fad07.otherSpecies')];

  function createCountColumn(
    heading: string,
    getCount: (totals: SpeciesTotals) => number | null,
  ): Column {
    const counts = rows.map(totals => totals && getCount(totals));
    return createColumn(heading, 1, counts);
  }

  function createSpeciesBand(title: string, speciesNames: string[], columns: Column[]): Band {
    // The same share of the width in every table aligns the species names.
    const weight = columns.length / 6;
    const nameColumn = createLeftAlignedColumn(t('forms.fad07.species'), weight, speciesNames);
    return [createSummaryTable(title, [nameColumn, ...columns], BOX_HEIGHT)];
  }

  const depositColumns = numberColumns(46, [
    ...DEPOSIT_CATEGORIES.map(category =>
      createCountColumn(
        category,
        totals => totals.depositCountByCategory[category] ?? defaultCount,
      ),
    ),
    createCountColumn(t('forms.total'), totals => totals.depositCount),
  ]);
  const propertyColumns = numberColumns(54, [
    ...PROPERTY_TYPES.map(type =>
      createCountColumn(t(`forms.fad07.types.${type}`), totals => totals.propertyCountByType[type]),
    ),
    createCountColumn(t('forms.total'), totals => totals.propertyCount),
  ]);
  const specimenColumns = numberColumns(
    60,
    SPECIMEN_STAGES.map(stage => createColumn(t(`forms.fad07.stages.${stage}`), 1, [])),
  );
  return [
    createHeadingBand(sectionHeading),
    createSpeciesBand(t('forms.fad07.positiveDeposits'), aedesNames, depositColumns),
    createSpeciesBand(t('forms.fad07.positiveProperties'), allNames, propertyColumns),
    createSpeciesBand(t('forms.fad07.specimenCount'), allNames, specimenColumns),
    createBlockBand(labTotals, t),
  ];
}
