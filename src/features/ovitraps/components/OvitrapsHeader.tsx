import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatIndex, formatPercentIndex} from '../../../i18n/numberFormats';
import {ScreenHeader} from '../../../shared/components/layout/ScreenHeader';
import {IconButton} from '../../../shared/components/ui/IconButton';
import {SegmentedControl} from '../../../shared/components/ui/SegmentedControl';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {useAppNavigation} from '../../../shared/navigation/useAppNavigation';
import {spacing} from '../../../theme';
import {OVITRAP_VIEWS, type OvitrapsScreenState} from '../hooks/useOvitrapsScreen';
import {OvitrapListFilters} from './list/OvitrapListFilters';
import {HeatMapFilters} from './map/HeatMapFilters';
import {OvitrapFilesButton} from './OvitrapFilesButton';

interface OvitrapsHeaderProps {
  state: OvitrapsScreenState;
}

export function OvitrapsHeader({state}: OvitrapsHeaderProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const {view, selectView, list, heatMap} = state;
  const indices = heatMap.query.data?.indices;
  const subtitle = indices?.countedReadingCount
    ? t('ovitraps.indices.summary', {
        positivity: formatPercentIndex(indices.ovitrapPositivityIndex, language),
        density: formatIndex(indices.eggDensityIndex, language),
      })
    : undefined;
  const hasOvitraps = Boolean(list.query.data?.length);
  return (
    <ScreenHeader
      title={t('ovitraps.title')}
      subtitle={subtitle}
      actions={
        <>
          <OvitrapFilesButton />
          <IconButton
            icon="add"
            label={t('ovitraps.newOvitrap')}
            onPress={() => navigation.navigate('OvitrapForm')}
          />
        </>
      }
    >
      <View style={styles.views}>
        <SegmentedControl
          label={t('ovitraps.views.label')}
          options={OVITRAP_VIEWS.map(value => ({value, label: t(`ovitraps.views.${value}`)}))}
          value={view}
          onChange={selectView}
        />
      </View>
      {view === 'MAP' && <HeatMapFilters heatMap={heatMap} />}
      {view === 'LIST' && hasOvitraps && <OvitrapListFilters list={list} />}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  views: {marginBottom: spacing.xs},
});
