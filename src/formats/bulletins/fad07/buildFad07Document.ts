import type {WeeklySummary} from '../../../domain/bulletins/weeklySummaries';
import type {EpidemiologicalWeek} from '../../../domain/dates';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import type {PdfDocument} from '../../../services/pdf/renderPdf';
import {
  formatActivity,
  formatLocality,
  formatPeriod,
  formatWeekForFileName,
  getCompletionCode,
  getLocalityTypeCode,
} from '../headerValues';
import {createField, type Band} from '../html/bands';
import {buildFormDocument, type PrintContext} from '../html/formDocument';
import {listFieldWorkBands} from './fieldWorkBands';
import {listLaboratoryBands} from './laboratoryBands';
import {formatBoxLabel} from './numberedBoxes';

interface Fad07Content {
  week: EpidemiologicalWeek;
  /** Null for all agents. */
  agentName: string | null;
  /** One per sheet, and at least one. */
  summaries: readonly WeeklySummary[];
}

/** Boxes 1 to 12, and the names of the agents. */
function listHeaderBands(
  {header, dates, agentNames}: WeeklySummary,
  week: EpidemiologicalWeek,
  {t, language}: PrintContext,
): Band[] {
  const startDate = formatLocalizedDate(dates[0], 'numeric', language);
  const endDate = formatLocalizedDate(dates[dates.length - 1], 'numeric', language);
  const cycle = formatPeriod(header.cycle, header.cycleYear);
  const weekLabel = formatPeriod(week.weekNumber, week.year);
  return [
    [
      createField(formatBoxLabel(1, t('forms.fad07.entryControl')), null, 17),
      createField(formatBoxLabel(2, t('terms.municipality')), header.municipality, 35),
      createField(formatBoxLabel(3, t('forms.locality')), formatLocality(header), 48),
    ],
    [
      createField(formatBoxLabel(4, t('forms.zone')), header.zone, 17),
      createField(formatBoxLabel(5, t('forms.localityCategory')), header.localityCategory, 17),
      createField(formatBoxLabel(6, t('forms.localityType')), getLocalityTypeCode(header), 18),
      createField(formatBoxLabel(7, t('forms.cycle')), cycle, 16),
      createField(formatBoxLabel(8, t('forms.fad07.startDate')), startDate, 16),
      createField(formatBoxLabel(9, t('forms.fad07.endDate')), endDate, 16),
    ],
    [
      createField(formatBoxLabel(10, t('forms.fad07.completed')), getCompletionCode(header), 18),
      createField(formatBoxLabel(11, t('forms.fad07.week')), weekLabel, 13),
      createField(formatBoxLabel(12, t('terms.activity')), formatActivity(header.activity, t), 37),
      createField(t('forms.fad07.agents'), agentNames.join(', '), 32),
    ],
  ];
}

export function buildFad07Document(
  {week, agentName, summaries}: Fad07Content,
  context: PrintContext,
): PdfDocument {
  const {t} = context;
  const approvalBand = [
    createField(formatBoxLabel(67, t('forms.fad07.approval')), null, 3),
    createField(formatBoxLabel(68, t('forms.fad07.approvalDate')), null, 1),
  ];
  return buildFormDocument(
    {
      name: 'FAD-07',
      overline: t('forms.programme'),
      title: t('forms.fad07.title'),
      orientation: 'portrait',
      sheets: summaries.map(summary => ({
        municipality: summary.header.municipality,
        bands: [
          ...listHeaderBands(summary, week, context),
          ...listFieldWorkBands(summary, t),
          ...listLaboratoryBands(summary.labTotals, t),
          approvalBand,
        ],
      })),
      legendLines: [t('forms.fad07.legend')],
      signatureLabels: [],
      fileNameParts: [formatWeekForFileName(week, t), agentName ?? ''],
    },
    context,
  );
}
