import type {Translations} from '../en';

export const visits: Translations['visits'] = {};
