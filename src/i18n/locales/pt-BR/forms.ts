import type {Translations} from '../en';

export const forms: Translations['forms'] = {};
