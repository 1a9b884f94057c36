import type {Translations} from '../en';

export const ovitraps: Translations['ovitraps'] = {};
