import type {Translations} from '../en';

export const workDays: Translations['workDays'] = {};
