import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from '../../../../shared/components/ui/Divider';
import {IconButton} from '../../../../shared/components/ui/IconButton';
import {colors, radii, spacing} from '../../../../theme';

interface ZoomButtonsProps {
  onZoomIn(): void;
  onZoomOut(): void;
  /** Absent while the map already frames every point. */
  onShowAll?(): void;
}

export function ZoomButtons({onZoomIn, onZoomOut, onShowAll}: ZoomButtonsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.buttons}>
      {onShowAll && (
        <>
          <IconButton icon="scan-outline" label={t('ovitraps.map.showAll')} onPress={onShowAll} />
          <Divider />
        </>
      )}
      <IconButton icon="add" label={t('ovitraps.map.zoomIn')} onPress={onZoomIn} />
      <IconButton icon="remove" label={t('ovitraps.map.zoomOut')} onPress={onZoomOut} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
