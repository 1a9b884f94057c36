import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Hero} from '../../../shared/components/layout/Hero';
import {Screen} from '../../../shared/components/layout/Screen';
import {ScrollContent} from '../../../shared/components/layout/ScrollContent';
import {AppText} from '../../../shared/components/ui/AppText';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import {useSettings} from '../../../shared/hooks/useSettings';
import type {RouteProps} from '../../../shared/navigation/routes';
import {colors} from '../../../theme';

const LINKED_ROUTES = [
  'Properties',
  'Bulletins',
  'Ovitraps',
  'Dashboard',
  'LabResults',
  'Settings',
] as const;

export function HomeScreen({navigation}: RouteProps<'Home'>): ReactElement {
  const {t} = useTranslation();
  const {agentName} = useSettings();
  return (
    <Screen hasHero>
      <Hero>
        <AppText variant="title" color={colors.inverseText}>
          {agentName}
        </AppText>
      </Hero>
      <ScrollContent>
        <RowGroup>
          {LINKED_ROUTES.map(route => (
            <ListRow
              key={route}
              title={t(`home.links.${route}`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
