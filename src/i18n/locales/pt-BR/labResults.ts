import type {Translations} from '../en';

export const labResults: Translations['labResults'] = {};
