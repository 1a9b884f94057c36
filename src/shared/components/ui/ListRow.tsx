import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, sizes, spacing, type Tone} from '../../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron that a pressable row shows. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  description,
  icon,
  tone = 'neutral',
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const chevron = onPress && <Icon name="chevron-forward" color={colors.secondaryText} />;
  const content = (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{title}</AppText>
        {description ? (
          <AppText variant="detail" color={colors.secondaryText}>
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing ?? chevron}
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
});
