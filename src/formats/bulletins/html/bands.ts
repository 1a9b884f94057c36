import type {Language} from '../../../domain/codes';
import {sumBy} from '../../../shared/utils/collections';
import {fitText} from './fitText';
import {buildMarkup, type Markup} from './markup';
import {BAND_GAP} from './stylesheet';

/** A part of a sheet. `weight` is its width relative to the other panels of its band. */
export interface Panel {
  weight: number;
  renderContent(width: number, language: Language): Markup;
}

/** One row of panels, as wide as the sheet. */
export type Band = readonly Panel[];

/** The borders and horizontal padding of `.field`. */
const FIELD_INSET = 10;
const FIELD_VALUE_HEIGHT = 16;
const FIELD_FONT_SIZE = 11;

/** Uses percentages, because the page is wider on Android than on iOS. */
export function renderColumnWidths(columns: ReadonlyArray<{weight: number}>): Markup[] {
  const totalWeight = sumBy(columns, column => column.weight);
  return columns.map(
    ({weight}) => buildMarkup`<col style="width:${((weight / totalWeight) * 100).toFixed(3)}%">`,
  );
}

export function renderBand(band: Band, width: number, language: Language): Markup {
  const widthPerWeight = width / sumBy(band, panel => panel.weight);
  const cells = band.map((panel, index) => {
    const panelWidth = panel.weight * widthPerWeight - (index > 0 ? BAND_GAP : 0);
    return buildMarkup`<td class="panel">${panel.renderContent(panelWidth, language)}</td>`;
  });
  return buildMarkup`<table class="band">${renderColumnWidths(band)}<tr>${cells}</tr></table>`;
}

export function renderValue(value: string, width: number): Markup {
  const text = fitText(value, {width, height: FIELD_VALUE_HEIGHT}, FIELD_FONT_SIZE);
  return buildMarkup`<div class="value">${text}</div>`;
}

/** A labelled box. With a null `value` it prints blank, to be filled in by pen. */
export function createField(label: string, value: string | number | null, weight: number): Panel {
  return {
    weight,
    renderContent(width) {
      const content = renderValue(String(value ?? ''), width - FIELD_INSET);
      return buildMarkup`<div class="field"><div class="label">${label}</div>${content}</div>`;
    },
  };
}

export function createHeadingBand(heading: string): Band {
  return [{weight: 1, renderContent: () => buildMarkup`<h2>${heading}</h2>`}];
}
