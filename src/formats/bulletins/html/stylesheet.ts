import {buildMarkup} from './markup';

// All lengths are CSS pixels.

/** Android's WebView draws any smaller text at this size. */
export const MIN_FONT_SIZE = 8;
export const CELL_FONT_SIZE = 10;
export const SHEET_PADDING = 20;
export const BAND_GAP = 4;
export const BORDER_WIDTH = 1;

/** Tables and blocks only, because flex and grid layouts print unreliably in old web views. */
export const STYLESHEET = buildMarkup`
@page { margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
body { margin: 0; color: #000; font: ${MIN_FONT_SIZE}px/9px Roboto, Helvetica, Arial, sans-serif; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
td, th { padding: 0; }

.sheet { box-sizing: border-box; width: 100%; padding: 17px ${SHEET_PADDING}px 1px; overflow: hidden; }
.sheet + .sheet { page-break-before: always; }
.department { font-size: 9px; line-height: 12px; }
.titles { font-size: 10px; line-height: 12px; text-align: center; }
.sheet-label { font-size: 14px; font-weight: bold; line-height: 28px; text-align: right; }
h1 { margin: 0; font-size: 14px; line-height: 16px; }
h2 { margin: 1px 0 -2px; font-size: 9px; line-height: 10px; }
.portrait h2 { margin: 14px 0 0; font-size: 11px; line-height: 12px; }

.band { margin-top: 3px; }
.portrait .band { margin-top: 6px; }
.panel { vertical-align: bottom; }
.panel + .panel { padding-left: ${BAND_GAP}px; }
.field { padding: 0 4px; border: 1px solid #333; }
.label { padding-top: 1px; overflow: hidden; line-height: 10px; white-space: nowrap; }
.value { height: 16px; font-weight: bold; }
.signature { margin-left: 16px; padding-top: 1px; border-top: 1px solid #000; text-align: center; }
.legend { min-height: 27px; }

.grid td, .grid th { border: ${BORDER_WIDTH}px solid #333; text-align: center; }
.grid td { font-size: ${CELL_FONT_SIZE}px; }
.grid th, .totals td { background: #eee; font-weight: bold; }
.grid .left { padding-left: 2px; text-align: left; }
.grid .total-label { padding-right: 6px; text-align: right; }
.summary td { font-weight: bold; }
.summary tr + tr th { background: none; font-weight: normal; }

.text { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; word-wrap: break-word;
  margin-top: -1px; padding-top: 1px; }
.figure { margin: 0 -50px; }
.anchor { position: relative; }
.rotated { position: absolute; left: 50%; transform: translate(-50%, -50%) rotate(-90deg); }
`;
