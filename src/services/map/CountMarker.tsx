import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {getEggBand} from '../../domain/ovitraps/eggBands';
import {MARKER_DIAMETER} from '../../domain/ovitraps/map/mapLayers';
import {colors, eggBandColors, radii, spacing, typography} from '../../theme';

interface CountMarkerProps {
  eggCount: number | null;
  isSelected?: boolean;
}

/** An egg count in a ring of its band's colour. It widens for a count of four or more digits. */
export function CountMarker({eggCount, isSelected = false}: CountMarkerProps): ReactElement {
  return (
    // The street map draws a marker from its first native child, so this view must not be flattened.
    <View collapsable={false} style={[styles.selectionRing, isSelected && styles.selected]}>
      <View style={[styles.bandRing, {borderColor: eggBandColors[getEggBand(eggCount)]}]}>
        <Text numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.count}>
          {eggCount ?? '—'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  selectionRing: {
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: {borderColor: colors.text},
  bandRing: {
    minWidth: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 3.5,
    backgroundColor: colors.surface,
  },
  count: {...typography.caption, fontWeight: typography.bodyStrong.fontWeight, color: colors.text},
});
