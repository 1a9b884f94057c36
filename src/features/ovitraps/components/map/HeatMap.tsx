import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {MapSize} from '../../../../domain/ovitraps/map/mapCamera';
import type {MapPoint} from '../../../../domain/ovitraps/map/mapLayers';
import {ActionButton} from '../../../../shared/components/ui/ActionButton';
import {CenteredMessage} from '../../../../shared/components/ui/CenteredMessage';
import {useAppNavigation} from '../../../../shared/navigation/useAppNavigation';
import {colors, spacing} from '../../../../theme';
import type {HeatMapState} from '../../hooks/useHeatMap';
import {HeatMapCanvas} from './HeatMapCanvas';
import {StreetMapNotice} from './StreetMapNotice';

interface HeatMapProps {
  points: readonly MapPoint[];
  heatMap: HeatMapState;
}

export function HeatMap({points, heatMap}: HeatMapProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {width, height} = useWindowDimensions();
  // An estimate lets the first frame show the points; the layout event then corrects it.
  const [size, setSize] = useState<MapSize>({width, height: height / 2});
  const [noticeHeight, setNoticeHeight] = useState(0);
  if (points.length === 0) {
    return (
      <CenteredMessage
        icon="map-outline"
        tone="success"
        title={t('ovitraps.map.emptyTitle')}
        message={t('ovitraps.map.emptyMessage')}
      >
        <ActionButton
          label={t('ovitraps.list.register')}
          icon="add"
          onPress={() => navigation.navigate('OvitrapForm')}
        />
      </CenteredMessage>
    );
  }

  function updateSize(layout: MapSize): void {
    // A screen that is covered by another can be laid out with no size.
    if (layout.width > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }

  return (
    <View style={styles.map} onLayout={event => updateSize(event.nativeEvent.layout)}>
      <HeatMapCanvas points={points} size={size} topInset={noticeHeight} heatMap={heatMap} />
      <View
        style={styles.notice}
        onLayout={event => setNoticeHeight(event.nativeEvent.layout.height)}
      >
        <StreetMapNotice streetMap={heatMap.streetMap} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden', backgroundColor: colors.mapBackground},
  notice: {paddingHorizontal: spacing.lg, paddingTop: spacing.md, pointerEvents: 'box-none'},
});
