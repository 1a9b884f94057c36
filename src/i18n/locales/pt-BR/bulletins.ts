import type {Translations} from '../en';

export const bulletins: Translations['bulletins'] = {};
