import {formatStreetAddress} from '../../../domain/addresses';
import {splitIntoSheets} from '../../../domain/bulletins/bulletinSheets';
import type {ReadingStatus} from '../../../domain/codes';
import type {EpidemiologicalWeek, LocalDate} from '../../../domain/dates';
import {computeOvitrapIndices} from '../../../domain/ovitraps/computeOvitrapIndices';
import type {Settings} from '../../../domain/records';
import type {ReadingWithOvitrap} from '../../../domain/ovitraps/ReadingWithOvitrap';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import {formatIndex, formatPercentIndex} from '../../../i18n/numberFormats';
import type {PdfDocument} from '../../../services/pdf/renderPdf';
import {formatAgent, formatPeriod, formatWeekForFileName} from '../headerValues';
import {createField, createHeadingBand, type Band, type Panel} from '../html/bands';
import {createColumn, createLeftAlignedColumn} from '../html/columns';
import {buildFormDocument, type PrintContext} from '../html/formDocument';
import {createSheetGrid} from '../html/tables';

interface OvitrapContent {
  week: EpidemiologicalWeek;
  settings: Pick<Settings, 'municipality' | 'agentName' | 'agentCode'>;
  readings: readonly ReadingWithOvitrap[];
}

/** The Ministry of Health's observation codes. */
const NOTE_CODES: Record<ReadingStatus, number | null> = {
  OK: null,
  LOST: 2,
  REMOVED: 4,
  DRY: 5,
  CLOSED: 6,
};

const COORDINATE_DECIMAL_COUNT = 6;

function createReadingGrid(
  readings: readonly ReadingWithOvitrap[],
  {t, language}: PrintContext,
): Panel {
  function formatDay(date: LocalDate | null): string | null {
    return date && formatLocalizedDate(date, 'numeric', language);
  }

  function roundDegrees(degrees: number): number {
    return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
  }

  const cells = {
    block: readings.map(({property}) => property && property.block),
    address: readings.map(({property}) => property && formatStreetAddress(property)),
    code: readings.map(reading => reading.ovitrap.code),
    installedOn: readings.map(reading => formatDay(reading.installedOn)),
    collectedOn: readings.map(reading => formatDay(reading.collectedOn)),
    eggCount: readings.map(reading => reading.eggCount),
    note: readings.map(reading => NOTE_CODES[reading.status]),
    latitude: readings.map(reading => roundDegrees(reading.ovitrap.latitude)),
    longitude: readings.map(reading => roundDegrees(reading.ovitrap.longitude)),
  };
  const columns = [
    createColumn(t('terms.block'), 7, cells.block),
    createLeftAlignedColumn(t('forms.ovitraps.address'), 33, cells.address),
    createColumn(t('forms.ovitraps.code'), 12, cells.code),
    createColumn(t('forms.ovitraps.installedOn'), 10, cells.installedOn),
    createColumn(t('forms.ovitraps.collectedOn'), 10, cells.collectedOn),
    createColumn(t('forms.ovitraps.eggCount'), 6, cells.eggCount),
    createColumn(t('forms.ovitraps.note'), 4, cells.note),
    createColumn(t('forms.ovitraps.latitude'), 9, cells.latitude),
    createColumn(t('forms.ovitraps.longitude'), 9, cells.longitude),
  ];
  return createSheetGrid(columns, {rowHeight: 25, headingHeight: 26, totalLabels: []});
}

function createTotalBand({readings}: OvitrapContent, {t, language}: PrintContext): Band {
  const indices = computeOvitrapIndices(readings);
  const positivityIndex = formatPercentIndex(indices.ovitrapPositivityIndex, language);
  const densityIndex = formatIndex(indices.eggDensityIndex, language);
  return [
    createField(t('forms.ovitraps.examinedTraps'), indices.countedReadingCount, 1),
    createField(t('forms.ovitraps.positiveTraps'), indices.positiveReadingCount, 1),
    createField(t('forms.ovitraps.eggCount'), indices.eggCount, 1),
    createField(t('forms.ovitraps.positivityIndex'), positivityIndex, 1),
    createField(t('forms.ovitraps.densityIndex'), densityIndex, 1),
  ];
}

export function buildOvitrapDocument(content: OvitrapContent, context: PrintContext): PdfDocument {
  const {week, settings, readings} = content;
  const {t} = context;
  const headerBand = [
    createField(t('terms.municipality'), settings.municipality, 2),
    createField(t('terms.agent'), formatAgent(settings), 2),
    createField(t('forms.ovitraps.week'), formatPeriod(week.weekNumber, week.year), 1),
  ];
  const totalBands = [
    createHeadingBand(t('forms.ovitraps.weekTotals')),
    createTotalBand(content, context),
  ];
  return buildFormDocument(
    {
      name: t('forms.ovitraps.name'),
      overline: t('forms.programme'),
      title: t('forms.ovitraps.title'),
      orientation: 'landscape',
      sheets: splitIntoSheets(readings).map(sheetReadings => ({
        municipality: settings.municipality,
        bands: [headerBand, [createReadingGrid(sheetReadings, context)], ...totalBands],
      })),
      legendLines: [t('forms.ovitraps.legend')],
      signatureLabels: [t('forms.signatures.agent')],
      fileNameParts: [formatWeekForFileName(week, t), settings.agentName],
    },
    context,
  );
}
