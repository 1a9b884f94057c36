import {buildMarkup, type Markup} from './markup';
import {CELL_FONT_SIZE, MIN_FONT_SIZE} from './stylesheet';

export interface BoxSize {
  width: number;
  height: number;
}

const LEADING = 3;

/** In em. It covers the digits and most lower-case letters. */
const DEFAULT_CHARACTER_WIDTH = 0.6;
const CHARACTER_CLASSES = [
  {pattern: /[ .,:;/()\-fijlrt]/g, width: 0.35},
  {pattern: /[A-LN-VX-ZÀ-Þ&]/g, width: 0.76},
  {pattern: /[MWmw@%\u0100-\uffff]/g, width: 1},
];

/** Returns a width in em that suffices in bold Roboto and Helvetica. No script measures the page. */
function estimateTextWidth(text: string): number {
  let textWidth = text.length * DEFAULT_CHARACTER_WIDTH;
  for (const {pattern, width} of CHARACTER_CLASSES) {
    textWidth += (text.match(pattern)?.length ?? 0) * (width - DEFAULT_CHARACTER_WIDTH);
  }
  return textWidth;
}

/** Wraps `text` over the lines that `height` holds, and cuts it with an ellipsis past them. */
export function wrapText(text: string, height: number, fontSize: number): Markup {
  // The smallest size has no leading, so that a row holds two lines.
  const lineHeight = fontSize === MIN_FONT_SIZE ? fontSize : fontSize + LEADING;
  const lineCount = Math.floor(height / lineHeight);
  const style = `font-size:${fontSize}px;line-height:${lineHeight}px;-webkit-line-clamp:${lineCount}`;
  return buildMarkup`<div class="text" style="${style}">${text}</div>`;
}

/** Shrinks `text` to fit on one line, and wraps it once it is at the smallest size. */
export function fitText(text: string, box: BoxSize, maxFontSize = CELL_FONT_SIZE): Markup {
  const fittingFontSize = Math.floor(box.width / estimateTextWidth(text));
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, fittingFontSize));
  return wrapText(text, box.height, fontSize);
}

/** Shrinks `figure` to fit, then condenses it. A figure is never wrapped or cut. */
export function fitFigure(figure: string, width: number): Markup {
  const fittingFontSize = width / estimateTextWidth(figure);
  if (fittingFontSize >= CELL_FONT_SIZE) {
    return buildMarkup`${figure}`;
  }
  const fontSize = Math.max(MIN_FONT_SIZE, Math.floor(fittingFontSize));
  const scale = Math.min(1, fittingFontSize / fontSize).toFixed(2);
  const style = `font-size:${fontSize}px;transform:scaleX(${scale})`;
  return buildMarkup`<div class="figure" style="${style}">${figure}</div>`;
}
