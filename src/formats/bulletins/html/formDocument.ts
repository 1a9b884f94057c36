import type {TFunction} from 'i18next';
import type {Language} from '../../../domain/codes';
import type {Timestamp} from '../../../domain/dates';
import {formatLocalizedDate} from '../../../i18n/dateFormats';
import type {PageOrientation} from '../../../services/pdf/PdfRenderer';
import type {PdfDocument} from '../../../services/pdf/renderPdf';
import {buildFileName} from '../../../shared/utils/fileNames';
import {renderBand, renderValue, type Band} from './bands';
import type {BoxSize} from './fitText';
import {buildMarkup} from './markup';
import {SHEET_PADDING, STYLESHEET} from './stylesheet';

export interface PrintContext {
  t: TFunction;
  language: Language;
  generatedAt: Timestamp;
}

interface FormSheet {
  municipality: string;
  bands: readonly Band[];
}

interface Form {
  /** Printed at the foot of each sheet, and first in the file name. */
  name: string;
  /** The line above the title. */
  overline: string;
  title: string;
  orientation: PageOrientation;
  sheets: readonly FormSheet[];
  legendLines: readonly string[];
  signatureLabels: readonly string[];
  fileNameParts: readonly string[];
}

/** iOS lays A4 out at 1052 × 743 CSS pixels, and Android at 1123 × 793. A sheet fits both. */
const MAX_SHEET_SIZES: Record<PageOrientation, BoxSize> = {
  landscape: {width: 1052, height: 740},
  portrait: {width: 743, height: 1049},
};

const TITLE_WEIGHT = 2.8;
const LEGEND_WEIGHT = 2.5;

/** The renderer's web view runs scripts and has network access, so the page forbids both. */
const CONTENT_POLICY = buildMarkup`default-src 'none'; style-src 'unsafe-inline'`;

function createFooterBand(form: Form, {t, language, generatedAt}: PrintContext): Band {
  const time = formatLocalizedDate(generatedAt, 'numericWithTime', language);
  const legend = buildMarkup`<div class="legend">${form.legendLines.map(line => buildMarkup`${line}<br>`)}
<b>${form.name}</b> · ${t('forms.generatedAt', {time})}</div>`;
  return [
    {weight: LEGEND_WEIGHT, renderContent: () => legend},
    ...form.signatureLabels.map(label => ({
      weight: 1,
      renderContent: () => buildMarkup`<div class="signature">${label}</div>`,
    })),
  ];
}

function createTitleBand(form: Form, sheetIndex: number, t: TFunction): Band {
  const {municipality} = form.sheets[sheetIndex];
  const sheetLabel = t('forms.sheetLabel', {
    sheetNumber: sheetIndex + 1,
    sheetCount: form.sheets.length,
  });
  const titles = buildMarkup`<div class="titles">${form.overline}<h1>${form.title}</h1></div>`;
  const department = buildMarkup`<div class="department">${t('forms.healthDepartment')}</div>`;
  return [
    {
      weight: 1,
      renderContent: width => buildMarkup`${renderValue(municipality, width)}${department}`,
    },
    {weight: TITLE_WEIGHT, renderContent: () => titles},
    {weight: 1, renderContent: () => buildMarkup`<div class="sheet-label">${sheetLabel}</div>`},
  ];
}

/** Prints each sheet on one page, between the title band and the footer band. */
export function buildFormDocument(form: Form, context: PrintContext): PdfDocument {
  const {t, language} = context;
  const {width, height} = MAX_SHEET_SIZES[form.orientation];
  const footerBand = createFooterBand(form, context);
  const sheets = form.sheets.map((sheet, sheetIndex) => {
    const bands = [createTitleBand(form, sheetIndex, t), ...sheet.bands, footerBand];
    const content = bands.map(band => renderBand(band, width - 2 * SHEET_PADDING, language));
    return buildMarkup`<div class="sheet" style="max-height:${height}px">${content}</div>`;
  });
  const {html} = buildMarkup`<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
<title>${form.name}</title>
<style>${STYLESHEET}</style>
</head>
<body class="${form.orientation}">${sheets}</body>
</html>`;
  return {
    html,
    orientation: form.orientation,
    pageCount: sheets.length,
    fileName: buildFileName([form.name, ...form.fileNameParts], 'pdf'),
  };
}
