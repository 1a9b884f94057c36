import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {updateSettings} from '../../../database/repositories/settingsRepository';
import {LANGUAGE_NAMES} from '../../../i18n/translation';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import {SwitchRow} from '../../../shared/components/ui/SwitchRow';
import {useDatabaseMutation} from '../../../shared/hooks/useDatabaseMutation';
import {useSettings} from '../../../shared/hooks/useSettings';
import {LanguageBottomSheet} from '../../setup';

export function PreferencesSection(): ReactElement {
  const {t} = useTranslation();
  const {language, isBaseMapEnabled} = useSettings();
  const {runAction: saveChanges} = useDatabaseMutation(updateSettings);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <>
      <RowGroup title={t('settings.preferences.title')}>
        <ListRow
          icon="language-outline"
          tone="lab"
          title={t('terms.language')}
          description={LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <SwitchRow
          icon="map-outline"
          tone="success"
          title={t('settings.preferences.streetMap')}
          description={t('settings.preferences.streetMapDescription')}
          isChecked={isBaseMapEnabled}
          onChange={isChecked => saveChanges({isBaseMapEnabled: isChecked})}
        />
      </RowGroup>
      {isChoosingLanguage && (
        <LanguageBottomSheet
          onChange={selectedLanguage => saveChanges({language: selectedLanguage})}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </>
  );
}
