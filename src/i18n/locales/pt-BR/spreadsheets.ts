import type {Translations} from '../en';

export const spreadsheets: Translations['spreadsheets'] = {};
