import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {HomeReportFigures, HomeSummary} from '../../../database/repositories/homeRepository';
import {ListRow} from '../../../shared/components/ui/ListRow';
import {RowGroup} from '../../../shared/components/ui/RowGroup';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {spacing} from '../../../theme';
import {describeLinks, type LinkedRoute} from '../utils/describeLinks';
import {HomeLinkTile, type HomeLinkTileProps} from './HomeLinkTile';

interface HomeLinksProps {
  summary: HomeSummary | undefined;
  reportFigures: HomeReportFigures | undefined;
}

export const HomeLinks = memo(({summary, reportFigures}: HomeLinksProps): ReactElement => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const descriptions = describeLinks(t, useLanguage(), {...summary, ...reportFigures});

  function getLinkProps(route: LinkedRoute): Omit<HomeLinkTileProps, 'icon' | 'tone'> {
    return {
      title: t(`home.links.${route}`),
      description: descriptions[route],
      onPress: () => navigation.navigate(route),
    };
  }

  return (
    <>
      <View style={styles.tiles}>
        <HomeLinkTile icon="home-outline" tone="info" {...getLinkProps('Properties')} />
        <HomeLinkTile icon="document-text-outline" tone="warning" {...getLinkProps('Bulletins')} />
      </View>
      <View style={styles.tiles}>
        <HomeLinkTile icon="map-outline" tone="success" {...getLinkProps('Ovitraps')} />
        <HomeLinkTile icon="stats-chart-outline" tone="danger" {...getLinkProps('Dashboard')} />
      </View>
      <RowGroup>
        <ListRow icon="flask-outline" tone="lab" {...getLinkProps('LabResults')} />
      </RowGroup>
    </>
  );
});

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: spacing.md},
});
