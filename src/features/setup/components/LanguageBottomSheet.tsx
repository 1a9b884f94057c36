import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGES, type Language} from '../../../domain/codes';
import {LANGUAGE_NAMES} from '../../../i18n/translation';
import {ChoiceBottomSheet} from '../../../shared/components/overlay/ChoiceBottomSheet';
import {useLanguage} from '../../../shared/hooks/useLanguage';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}));

interface LanguageBottomSheetProps {
  onChange(language: Language): void;
  onClose(): void;
}

export function LanguageBottomSheet({onChange, onClose}: LanguageBottomSheetProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <ChoiceBottomSheet
      label={t('terms.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
