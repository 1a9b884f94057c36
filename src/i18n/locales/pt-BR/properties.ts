import type {Translations} from '../en';

export const properties: Translations['properties'] = {};
