import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../shared/components/ui/AppText';
import type {IconName} from '../../../shared/components/ui/Icon';
import {IconTile} from '../../../shared/components/ui/IconTile';
import {SurfaceCard} from '../../../shared/components/ui/SurfaceCard';
import {colors, spacing, type Tone} from '../../../theme';

export interface HomeLinkTileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  onPress(): void;
}

export function HomeLinkTile({
  icon,
  tone,
  title,
  description,
  onPress,
}: HomeLinkTileProps): ReactElement {
  return (
    <SurfaceCard onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {description}
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, gap: spacing.sm, paddingVertical: spacing.md, paddingRight: spacing.sm},
});
