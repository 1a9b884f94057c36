import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {APP_VERSION} from '../../../config/appInfo';
import {AppText} from '../../../shared/components/ui/AppText';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {colors} from '../../../theme';

const PRIVACY_TOPICS = ['records', 'files', 'streetMap'] as const;

export function AboutSection(): ReactElement {
  const {t} = useTranslation();
  return (
    <RowGroup title={t('settings.about.title')}>
      <ListRow
        icon="information-circle-outline"
        title={t('common.appName')}
        description={t('settings.about.version', {version: APP_VERSION})}
      />
      <SurfaceCard title={t('settings.about.privacyTitle')}>
        {PRIVACY_TOPICS.map(topic => (
          <AppText key={topic} variant="detail" color={colors.secondaryText}>
            {t(`settings.about.privacy.${topic}`)}
          </AppText>
        ))}
      </SurfaceCard>
    </RowGroup>
  );
}
