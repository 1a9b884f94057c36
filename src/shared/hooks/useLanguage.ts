import {useTranslation} from 'react-i18next';
import type {Language} from '../../domain/codes';
import {resolveLanguage} from '../../i18n/translation';

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
