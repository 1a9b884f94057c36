export const MAX_TEXT_LENGTH = 200;
export const MAX_DEPOSIT_COUNT = 9_999;
export const MAX_EGG_COUNT = 99_999;
export const MAX_RESIDENT_COUNT = 9_999;
export const MAX_TUBE_NUMBER = 9_999_999;
export const MAX_PRODUCT_QUANTITY = 99_999;
export const MAX_CYCLE = 99;
export const MIN_YEAR = 2000;
export const MAX_YEAR = 2099;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_TEXT_FILE_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_XLSX_FILE_BYTES = 5 * BYTES_PER_MEGABYTE;
