import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CountMarker} from '../../../../services/map/CountMarker';
import type {MapCanvasProps} from '../../../../services/map/MapViewProps';
import {formatEggCount} from '../../utils/ovitrapTexts';

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

/** The grid's tap gesture handles touches. These views take only a screen reader's activation. */
export const GridMarkers = memo(
  ({layers, onPress}: Pick<MapCanvasProps, 'layers' | 'onPress'>): ReactElement => {
    const {t} = useTranslation();
    return (
      <View style={styles.markers}>
        {layers.markers.map(({point, x, y}) => (
          <View
            key={point.id}
            accessible
            role="button"
            aria-label={`${point.code}: ${formatEggCount(t, point.eggCount)}`}
            aria-selected={point.id === layers.selectedId}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => onPress({x, y})}
            style={[styles.marker, {transform: [{translateX: x}, {translateY: y}]}]}
          >
            <CountMarker eggCount={point.eggCount} isSelected={point.id === layers.selectedId} />
          </View>
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  markers: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center'},
  marker: {position: 'absolute'},
});
