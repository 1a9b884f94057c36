import type {BulletinContent} from '../../../domain/bulletins/bulletinContent';
import {splitIntoSheets} from '../../../domain/bulletins/bulletinSheets';
import {DEPOSIT_CATEGORIES} from '../../../domain/codes';
import {computeLabTotals} from '../../../domain/totals/computeLabTotals';
import {computeVisitTotals, type VisitTotals} from '../../../domain/totals/computeVisitTotals';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import type {PdfDocument} from '../../../services/pdf/renderPdf';
import {splitIntoBatches} from '../../../shared/utils/collections';
import {joinDetails} from '../../../shared/utils/text';
import {formatAgent} from '../headerValues';
import {createField, type Band} from '../html/bands';
import {buildFormDocument, type PrintContext} from '../html/formDocument';
import {createSheetGrid} from '../html/tables';
import {createFieldGroup, createLaboratoryGroup} from './liraaColumns';

const CATEGORIES_PER_LINE = 4;

function listHeaderBands(
  {workDay, stateCode}: BulletinContent,
  dayTotals: VisitTotals,
  {t, language}: PrintContext,
): Band[] {
  return [
    [
      createField(t('terms.municipality'), workDay.municipality, 36),
      createField(t('forms.liraa.stateCode'), stateCode, 6),
      createField(t('terms.neighbourhood'), workDay.neighbourhood, 43),
      createField(t('forms.liraa.stratum'), workDay.stratum, 15),
    ],
    [
      createField(t('forms.liraa.blockCount'), dayTotals.visitedBlocks.length, 14),
      createField(t('forms.propertyCount'), dayTotals.inspectedVisitCount, 14),
      createField(t('terms.date'), formatLocalizedDate(workDay.date, 'numeric', language), 14),
      createField(t('terms.agent'), formatAgent(workDay), 58),
    ],
  ];
}

export function buildLiraaDocument(content: BulletinContent, context: PrintContext): PdfDocument {
  const {workDay, visits} = content;
  const {t} = context;
  const dayTotals = computeVisitTotals(visits);
  const dayLabTotals = computeLabTotals(visits);
  const headerBands = listHeaderBands(content, dayTotals, context);
  const sheets = splitIntoSheets(visits).map(sheetVisits => {
    const columns = [
      createFieldGroup(sheetVisits, dayTotals, t),
      createLaboratoryGroup(sheetVisits, dayLabTotals, t),
    ];
    const grid = createSheetGrid(columns, {
      rowHeight: 20,
      headingHeight: 68,
      totalLabels: [t('forms.sheetTotals'), t('forms.dayTotals.title')],
    });
    return {municipality: workDay.municipality, bands: [...headerBands, [grid]]};
  });
  const categoryLabels = DEPOSIT_CATEGORIES.map(
    category => `${category} ${t(`terms.depositCategoryDescriptions.${category}`)}`,
  );
  const categoryLines = splitIntoBatches(categoryLabels, CATEGORIES_PER_LINE).map(joinDetails);
  return buildFormDocument(
    {
      name: t('bulletins.kinds.LIRAA'),
      title: t('forms.liraa.title'),
      overline: t('forms.liraa.survey'),
      orientation: 'landscape',
      sheets,
      legendLines: [...categoryLines, t('forms.liraa.statusLegend')],
      signatureLabels: [
        t('forms.signatures.agent'),
        t('forms.signatures.supervisor'),
        t('forms.signatures.laboratory'),
      ],
      fileNameParts: [workDay.date, workDay.neighbourhood, workDay.agentName],
    },
    context,
  );
}
