import type {Translations} from '../en';

export const dashboard: Translations['dashboard'] = {};
