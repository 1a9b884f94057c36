import type {Translations} from '../en';

export const fileExport: Translations['fileExport'] = {};
