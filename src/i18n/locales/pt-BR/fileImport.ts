import type {Translations} from '../en';

export const fileImport: Translations['fileImport'] = {};
